import { Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { Platform } from '@ionic/angular/platform';
import { leaveApp } from './device/shell';
import { ignoreSecondTaps } from './screens/parts/navigation/single-tap';
import { Confirmation } from './screens/parts/page/confirmation';
import { ConfirmationDialog } from './screens/parts/page/confirmation-dialog';

@Component({
  selector: 'app-root',
  imports: [ConfirmationDialog, IonApp, IonRouterOutlet],
  template: '<ion-app><ion-router-outlet /></ion-app><dialog appConfirmation></dialog>',
})
export class App {
  constructor() {
    ignoreSecondTaps();

    // Android's back goes to a dialog, then to the page (priority 2), and then leaves the app.
    const { backButton } = inject(Platform);
    const confirmation = inject(Confirmation);
    const router = inject(Router);
    backButton.subscribeWithPriority(3, (passOn) =>
      confirmation.question() ? confirmation.answer(false) : passOn(),
    );
    backButton.subscribeWithPriority(1, () => {
      if (['/home', '/sign-in'].includes(router.url)) void leaveApp();
    });
  }
}
