import { inject } from '@angular/core';
import { CanActivateFn, Router, Routes } from '@angular/router';
import { Session } from './school/session';
import { asOnlyPage } from './screens/parts/navigation/as-only-page';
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
