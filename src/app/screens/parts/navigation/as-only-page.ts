import { inject } from '@angular/core';
import type { CanActivateFn } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';

/**
 * Drops the pages that Ionic keeps beneath this one, which a swipe could reveal and the next
 * learner could inherit. It is a guard because a redirect cancels what `navigateRoot` asked for.
 */
export const asOnlyPage: CanActivateFn = () => {
  inject(NavController).setDirection('root');
  return true;
};
