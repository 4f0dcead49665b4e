import { ApplicationConfig, inject, provideAppInitializer } from '@angular/core';
import { provideRouter, RouteReuseStrategy, withRouterConfig } from '@angular/router';
import { provideServiceWorker } from '@angular/service-worker';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { initialize } from '@ionic/core/components';
import { routes } from './app.routes';
import { IN_PHONE_SHELL } from './device/shell';
import { provideSchoolHttp } from './school/school-http';
import { Session } from './school/session';

/**
 * What `provideIonicAngular` does, less its modal and popover: 70 kB that this app never shows.
 * It must reach the same copy of Ionic's core, so package.json pins both packages to one version.
 */
function startIonic(): void {
  document.documentElement.classList.add('ion-ce');
  initialize({ focusManagerPriority: ['heading'] });
}

export const appConfig: ApplicationConfig = {
  providers: [
    provideAppInitializer(startIonic),
    // 'computed' puts the browser's history back as it was when a guard refuses Back.
    provideRouter(routes, withRouterConfig({ canceledNavigationResolution: 'computed' })),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideSchoolHttp(),
    provideAppInitializer(() => inject(Session).restore()),
    provideServiceWorker('service-worker.js', { enabled: !IN_PHONE_SHELL }),
  ],
};
