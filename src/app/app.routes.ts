import { inject } from '@angular/core';
import { CanActivateFn, NavigationError, Router, Routes } from '@angular/router';
import { Session } from './school/session';
import { asOnlyPage } from './screens/parts/navigation/as-only-page';
import { Confirmation } from './screens/parts/page/confirmation';
import { SignInScreen } from './screens/sign-in/sign-in-screen';

const signedOut: CanActivateFn = async () => {
  const session = inject(Session);
  if (session.account() && !session.refused()) return inject(Router).parseUrl('/');
  if (session.account()) await session.end();
  return true;
};

export const routes: Routes = [
  { path: 'sign-in', component: SignInScreen, canActivate: [signedOut, asOnlyPage] },
  {
    path: '',
    canMatch: [(): boolean => inject(Session).account() !== null],
    loadChildren: () => import('./screens/learner.routes').then((file) => file.learnerRoutes),
  },
  { path: '**', redirectTo: 'sign-in' },
];

export async function offerToLoadAgain({ url }: NavigationError): Promise<void> {
  const router = inject(Router);
  const again = await inject(Confirmation).ask(() => ({
    header: 'This screen could not load',
    message: 'Check your connection. Your work is kept on this device.',
    decline: 'Back to Home',
    accept: 'Try again',
  }));
  // Some browsers never fetch a failed script twice for one page.
  if (again && navigator.onLine) location.assign(url);
  else await router.navigateByUrl(again ? url : '/home');
}
