import { inject } from '@angular/core';
import {
  CanActivateChildFn,
  CanActivateFn,
  CanDeactivateFn,
  RedirectFunction,
  Router,
  Routes,
} from '@angular/router';
import { awaitsPlan } from '../../rules/status';
import { injectWorkspace, Workspaces } from '../records/workspaces';
import { Gate } from './gate';
import { HomeScreen } from './home/home-screen';
import type { LearningPlanScreen } from './learning-plan/learning-plan-screen';
import { asOnlyPage } from './shared/as-only-page';

const throughGate: CanActivateChildFn = (_route, { url }) => inject(Gate).admit(url);

const blockBack: CanDeactivateFn<unknown> = (_screen, _route, _state, { url }) =>
  inject(Gate).mayLeaveFor(url);

/** An app that was killed in the middle of a plan reopens on it. */
const launch: RedirectFunction = async () => {
  const workspaces = inject(Workspaces);
  await workspaces.open();
  const records = workspaces.current()?.store.records();
  const plan = records?.find((record) => record.open && awaitsPlan(record));
  return plan ? `/plan/${plan.id}` : '/home';
};

const isLockedDraft: CanActivateFn = ({ paramMap }) =>
  injectWorkspace().store.lockedId() === paramMap.get('id') || inject(Router).parseUrl('/home');

const needsPlan: CanActivateFn = ({ paramMap }) => {
  const record = injectWorkspace().store.get(paramMap.get('id') ?? '');
  return (record && awaitsPlan(record)) || inject(Router).parseUrl('/home');
};

export const learnerRoutes: Routes = [
  {
    path: '',
    canActivateChild: [throughGate],
    children: [
      { path: '', pathMatch: 'full', redirectTo: launch },
      { path: 'home', component: HomeScreen },
      {
        path: 'start',
        loadComponent: () =>
          import('./start-observation/start-screen').then((file) => file.StartScreen),
      },
      {
        path: 'observer/:id',
        canActivate: [isLockedDraft, asOnlyPage],
        canDeactivate: [blockBack],
        loadComponent: () =>
          import('./observer-mode/observer-screen').then((file) => file.ObserverScreen),
      },
      {
        path: 'plan/:id',
        canActivate: [needsPlan],
        canDeactivate: [(screen: LearningPlanScreen): Promise<boolean> => screen.leave()],
        loadComponent: () =>
          import('./learning-plan/learning-plan-screen').then((file) => file.LearningPlanScreen),
      },
      {
        path: 'my-observations',
        loadComponent: () =>
          import('./my-observations/list-screen').then((file) => file.ListScreen),
      },
      {
        path: 'my-observations/:id',
        loadComponent: () =>
          import('./my-observations/detail-screen').then((file) => file.DetailScreen),
      },
      { path: '**', redirectTo: '/home' },
    ],
  },
];
