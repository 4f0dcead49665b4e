import { Component, inject, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import { concatMap } from 'rxjs';
import { systemBrowser } from '../../device/system-browser';
import { IN_PHONE_SHELL } from '../../device/shell';
import { failedWith } from '../../school/requests';
import { Session } from '../../school/session';
import { SignIn, SignInOutcome } from '../../school/sign-in';
import { troubleOf, TROUBLES } from '../../school/trouble';

const FAILED = 'Sign-in failed, try again';

@Component({
  selector: 'app-sign-in',
  imports: [IonButton],
  templateUrl: './sign-in-screen.html',
  styleUrl: './sign-in-screen.css',
})
export class SignInScreen {
  private readonly signIn = inject(SignIn);
  private readonly navigation = inject(NavController);
  private readonly platform = inject(Platform);

  protected readonly sessionEnded = inject(Session).refused;
  protected readonly busy = signal(false);
  protected readonly failure = signal<string | null>(null);
  /** Safari deletes a site's storage after seven days away, and a Home Screen app has its own. */
  protected readonly inIosTab =
    this.platform.is('ios') && !this.platform.is('pwa') && !IN_PHONE_SHELL;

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
    this.failure.set(null);
    await this.follow(this.signIn.start());
  }

  private async follow(step: Promise<SignInOutcome>): Promise<void> {
    this.busy.set(true);
    try {
      const outcome = await step;
      if (outcome === 'failed') this.failure.set(FAILED);
      if (outcome === 'signedIn') await this.navigation.navigateRoot('/home', { replaceUrl: true });
    } catch (error) {
      const trouble = troubleOf(error);
      const refused = failedWith(400, error) || trouble === 'expired' || trouble === 'device';
      this.failure.set(refused ? FAILED : TROUBLES[trouble]);
    }
    this.busy.set(false);
  }
}
