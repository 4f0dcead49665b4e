import { Component, inject, signal } from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { firstValueFrom, timer } from 'rxjs';
import { injectWorkspace } from '../../records/workspaces';
import { Session } from '../../school/session';
import { Confirmation } from '../parts/page/confirmation';
import { counted, tally } from '../parts/words';

/** Long enough for a working network, and far short of the request timeout. */
const SEND_FIRST_MS = 2000;

@Component({
  selector: 'app-sign-out-button',
  imports: [IonButton],
  template: `
    <ion-button fill="clear" expand="block" (click)="signOut()">{{
      sending() ? 'Sending…' : 'Sign out'
    }}</ion-button>
  `,
})
export class SignOutButton {
  private readonly workspace = injectWorkspace();
  private readonly session = inject(Session);
  private readonly confirmation = inject(Confirmation);
  private readonly router = inject(Router);

  protected readonly sending = signal(false);

  protected async signOut(): Promise<void> {
    if (this.session.signingOut()) return;
    this.session.signingOut.set(true);
    try {
      if (!(await this.sendAndAsk())) return;
      await this.workspace.erase();
      await this.session.signOut();
    } finally {
      this.session.signingOut.set(false);
    }
  }

  private async sendAndAsk(): Promise<boolean> {
    const address = this.router.url;
    this.sending.set(true);
    await Promise.race([this.workspace.refresh(), firstValueFrom(timer(SEND_FIRST_MS))]);
    this.sending.set(false);
    // The learner may have moved on while it was sending.
    if (this.router.url !== address) return false;
    const question = { header: 'Sign out?', decline: 'Stay signed in', accept: 'Sign out' };
    return this.confirmation.ask(() => ({ ...question, message: this.warning() }));
  }

  private warning(): string {
    const unsent = this.workspace.unsent();
    const damagedCount = this.workspace.damagedCount();
    if (unsent.length + damagedCount > 0) {
      const total = counted(unsent.length + damagedCount, 'unsent observation');
      return `${total} will be deleted for good: ${tally(unsent, damagedCount)}.`;
    }
    return this.workspace.refreshing() || this.workspace.trouble()
      ? "Nothing is waiting to send, but the school's records could not be checked just now."
      : 'All your observations are with the school. Nothing will be lost.';
  }
}
