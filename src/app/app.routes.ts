import { inject } from '@angular/core';
import { CanActivateFn, RedirectFunction, Router, Routes } from '@angular/router';
import { Workspaces } from './records/workspaces';
import { Session } from './school/session';
import { HomeScreen } from './screens/home/home-screen';
import { loadLaterScreens } from './screens/later-screens';
import { afterTapIsPainted } from './screens/parts/navigation/after-tap';
import { asOnlyPage } from './screens/parts/navigation/as-only-page';
import { Gate } from './screens/parts/navigation/gate';
import { SignInScreen } from './screens/sign-in/sign-in-screen';

const signedOut: CanActivateFn = async () => {
  const session = inject(Session);
  if (session.account() && !session.refused()) return inject(Router).parseUrl('/');
  if (session.account()) await session.end();
  return true;
};

const throughGate: CanActivateFn = (_route, { url }) => inject(Gate).admit(url);

/** An app that was killed in the middle of a plan reopens on it. */
const launch: RedirectFunction = async () => {
  const workspaces = inject(Workspaces);
  await workspaces.open();
  const planId = workspaces.current()?.openPlanId();
  return planId ? `/plan/${planId}` : '/home';
};

export const routes: Routes = [
  { path: 'sign-in', component: SignInScreen, canActivate: [signedOut, asOnlyPage] },
  {
    path: '',
    canMatch: [(): boolean => inject(Session).account() !== null],
    canActivateChild: [throughGate],
    children: [
      { path: '', pathMatch: 'full', redirectTo: launch },
      { path: 'home', component: HomeScreen },
      { path: '', canMatch: [afterTapIsPainted], loadChildren: loadLaterScreens },
    ],
  },
  { path: '**', redirectTo: 'sign-in' },
];
