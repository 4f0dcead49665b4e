import { Location } from '@angular/common';
import { ApplicationConfig, inject, provideAppInitializer } from '@angular/core';
import {
  PreloadAllModules,
  provideRouter,
  RouteReuseStrategy,
  withComponentInputBinding,
  withNavigationErrorHandler,
  withPreloading,
  withRouterConfig,
} from '@angular/router';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { routes } from './app.routes';
import { KEYBOARD_SHRINKS_PAGE } from './device/keyboard';
import { IN_IOS_SHELL } from './device/shell';
import { keepOfflineCopy } from './school/offline-copy';
import { provideSchoolHttp } from './school/school-http';
import { Session } from './school/session';
import { offerToLoadAgain } from './screens/later-screens';
import { StackedLocation } from './screens/parts/navigation/stacked-location';

export const appConfig: ApplicationConfig = {
  providers: [
    provideIonicAngular({
      focusManagerPriority: ['heading'],
      scrollAssist: !KEYBOARD_SHRINKS_PAGE,
      // A browser has a swipe of its own, and the two together go back two screens.
      swipeBackEnabled: IN_IOS_SHELL,
    }),
    // 'computed' puts the browser's history back as it was when a guard refuses Back.
    provideRouter(
      routes,
      withComponentInputBinding(),
      withPreloading(PreloadAllModules),
      withNavigationErrorHandler(offerToLoadAgain),
      withRouterConfig({ canceledNavigationResolution: 'computed' }),
    ),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    { provide: Location, useExisting: StackedLocation },
    provideSchoolHttp(),
    provideAppInitializer(() => inject(Session).restore()),
    provideAppInitializer(keepOfflineCopy),
  ],
};
