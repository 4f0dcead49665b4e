import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import { Router } from '@angular/router';
import { leaveApp } from './device/shell';

@Component({
  selector: 'app-root',
  imports: [IonApp, IonRouterOutlet],
  template: '<ion-app><ion-router-outlet /></ion-app>',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class App {
  private readonly router = inject(Router);
  private readonly navigation = inject(NavController);

  constructor() {
    // Android's back: Ionic's own handler, one priority down, does nothing on a first page.
    inject(Platform).backButton.subscribeWithPriority(1, () => {
      if (['/home', '/sign-in'].includes(this.router.url)) return leaveApp();
      return this.navigation
        .pop()
        .then((popped) => popped || this.navigation.navigateRoot('/home'));
    });
  }
}
