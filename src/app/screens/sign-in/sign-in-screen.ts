import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { concatMap } from 'rxjs';
import { systemBrowser } from '../../device/system-browser';
import { Session } from '../../school/session';
import { SignIn, SignInOutcome } from '../../school/sign-in';

@Component({
  selector: 'app-sign-in',
  imports: [IonButton],
  templateUrl: './sign-in-screen.html',
  styleUrl: './sign-in-screen.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SignInScreen {
  private readonly signIn = inject(SignIn);
  private readonly navigation = inject(NavController);

  protected readonly sessionEnded = inject(Session).refused;
  protected readonly busy = signal(false);
  protected readonly outcome = signal<SignInOutcome>('pending');

  constructor() {
    systemBrowser
      .returns()
      .pipe(
        concatMap((address) => this.follow(this.signIn.finish(address))),
        takeUntilDestroyed(),
      )
      .subscribe();
  }

  protected async start(): Promise<void> {
    if (this.busy()) return;
    this.outcome.set('pending');
    await this.follow(this.signIn.start());
  }

  private async follow(step: Promise<SignInOutcome>): Promise<void> {
    this.busy.set(true);
    const outcome = await step.catch((): SignInOutcome => 'failed');
    if (outcome !== 'pending') this.outcome.set(outcome);
    if (outcome === 'signedIn') await this.navigation.navigateRoot('/home', { replaceUrl: true });
    this.busy.set(false);
  }
}
