import { ApplicationConfig, inject, isDevMode, provideAppInitializer } from '@angular/core';
import {
  provideRouter,
  RouteReuseStrategy,
  withComponentInputBinding,
  withRouterConfig,
} from '@angular/router';
import { provideServiceWorker } from '@angular/service-worker';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { routes } from './app.routes';
import { IN_PHONE_SHELL } from './device/shell';
import { provideSchoolHttp } from './school/school-http';
import { Session } from './school/session';

export const appConfig: ApplicationConfig = {
  providers: [
    provideIonicAngular({ focusManagerPriority: ['heading'] }),
    // 'computed' puts the browser's history back as it was when a guard refuses Back.
    provideRouter(
      routes,
      withComponentInputBinding(),
      withRouterConfig({ canceledNavigationResolution: 'computed' }),
    ),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideSchoolHttp(),
    provideAppInitializer(() => inject(Session).restore()),
    provideServiceWorker('service-worker.js', { enabled: !IN_PHONE_SHELL && !isDevMode() }),
  ],
};
