import { inject } from '@angular/core';
import { CanActivateChildFn, RedirectFunction, Routes } from '@angular/router';
import { Workspaces } from '../records/workspaces';
import { HomeScreen } from './home/home-screen';
import { Gate } from './parts/navigation/gate';

const throughGate: CanActivateChildFn = (_route, { url }) => inject(Gate).admit(url);

/** An app that was killed in the middle of a plan reopens on it. */
const launch: RedirectFunction = async () => {
  const workspaces = inject(Workspaces);
  await workspaces.open();
  const planId = workspaces.current()?.openPlanId();
  return planId ? `/plan/${planId}` : '/home';
};

export const learnerRoutes: Routes = [
  {
    path: '',
    canActivateChild: [throughGate],
    children: [
      { path: '', pathMatch: 'full', redirectTo: launch },
      { path: 'home', component: HomeScreen },
      {
        path: '',
        loadChildren: () => import('./observation.routes').then((file) => file.observationRoutes),
      },
    ],
  },
];
