import { inject, provideEnvironmentInitializer } from '@angular/core';
import {
  CanActivateChildFn,
  CanActivateFn,
  CanDeactivateFn,
  RedirectFunction,
  Route,
  Router,
  Routes,
} from '@angular/router';
import { awaitsPlan, isPlanOpen } from '../../rules/status';
import { injectWorkspace, Workspaces } from '../records/workspaces';
import { Gate } from './gate';
import { HomeScreen } from './home/home-screen';
import type { LearningPlanScreen } from './learning-plan/learning-plan-screen';
import { asOnlyPage } from './shared/as-only-page';

const SCREENS = {
  start: () => import('./start-observation/start-screen').then((file) => file.StartScreen),
  observer: () => import('./observer-mode/observer-screen').then((file) => file.ObserverScreen),
  plan: () =>
    import('./learning-plan/learning-plan-screen').then((file) => file.LearningPlanScreen),
  list: () => import('./my-observations/list-screen').then((file) => file.ListScreen),
  detail: () => import('./my-observations/detail-screen').then((file) => file.DetailScreen),
} satisfies Record<string, Route['loadComponent']>;

/** Soon after Home is drawn, so that no tap waits for code, even on a first visit. */
function preloadScreens(): void {
  setTimeout(() => void Promise.allSettled(Object.values(SCREENS).map((load) => load())), 700);
}

const throughGate: CanActivateChildFn = (_route, { url }) => inject(Gate).admit(url);

const blockBack: CanDeactivateFn<unknown> = (_screen, _route, _state, { url }) =>
  inject(Gate).mayLeaveFor(url);

/** An app that was killed in the middle of a plan reopens on it. */
const launch: RedirectFunction = async () => {
  const workspaces = inject(Workspaces);
  await workspaces.open();
  const plan = workspaces.current()?.store.records().find(isPlanOpen);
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
    providers: [provideEnvironmentInitializer(preloadScreens)],
    canActivateChild: [throughGate],
    children: [
      { path: '', pathMatch: 'full', redirectTo: launch },
      { path: 'home', component: HomeScreen },
      {
        path: 'start',
        loadComponent: SCREENS.start,
      },
      {
        path: 'observer/:id',
        canActivate: [isLockedDraft, asOnlyPage],
        canDeactivate: [blockBack],
        loadComponent: SCREENS.observer,
      },
      {
        path: 'plan/:id',
        canActivate: [needsPlan],
        canDeactivate: [(screen: LearningPlanScreen): Promise<boolean> => screen.leave()],
        loadComponent: SCREENS.plan,
      },
      {
        path: 'my-observations',
        loadComponent: SCREENS.list,
      },
      {
        path: 'my-observations/:id',
        loadComponent: SCREENS.detail,
      },
      { path: '**', redirectTo: '/home' },
    ],
  },
];
