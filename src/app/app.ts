import { Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { Platform } from '@ionic/angular/platform';
import { leaveApp } from './device/shell';
import { Back } from './screens/parts/navigation/back';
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

    const confirmation = inject(Confirmation);
    const router = inject(Router);
    const back = inject(Back);
    // Android's back. Ionic's own handler, which this replaces, has priority 0.
    inject(Platform).backButton.subscribeWithPriority(1, () => {
      if (confirmation.question()) confirmation.answer(false);
      else if (['/home', '/sign-in'].includes(router.url)) void leaveApp();
      else back.go();
    });
  }
}
