import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { firstValueFrom, timer } from 'rxjs';
import { injectWorkspace } from '../../records/workspaces';
import { Session } from '../../school/session';
import { Confirmation } from '../shared/confirmation';
import { signOutWarning } from './sign-out-warning';

/** Long enough for a working network, and far short of the request timeout. */
const SEND_FIRST_MS = 2000;

@Component({
  selector: 'app-sign-out-button',
  imports: [IonButton],
  template: `
    <ion-button fill="clear" (click)="signOut()">
      {{ sending() ? 'Sending…' : 'Sign out' }}
    </ion-button>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SignOutButton {
  private readonly workspace = injectWorkspace();
  private readonly session = inject(Session);
  private readonly confirmation = inject(Confirmation);

  protected readonly sending = signal(false);

  protected async signOut(): Promise<void> {
    if (this.sending()) return;
    this.sending.set(true);
    await Promise.race([this.workspace.outbox.flush(), firstValueFrom(timer(SEND_FIRST_MS))]);
    this.sending.set(false);
    if (this.session.refused()) return;

    const confirmed = await this.confirmation.ask({
      header: 'Sign out?',
      message: this.warning(),
      decline: 'Stay signed in',
      accept: 'Sign out',
    });
    if (!confirmed) return;
    await this.workspace.erase();
    await this.session.end();
  }

  private warning(): string {
    return signOutWarning(this.workspace.observations(), this.workspace.store.damagedCount());
  }
}
