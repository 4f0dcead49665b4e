import { inject } from '@angular/core';
import { CanActivateFn, CanDeactivateFn, CanMatchFn, Router, Routes } from '@angular/router';
import { awaitsPlan } from '../../rules';
import { injectWorkspace } from '../records/workspaces';
import { LearningPlanScreen } from './learning-plan/learning-plan-screen';
import { DetailScreen } from './my-observations/detail-screen';
import { ListScreen } from './my-observations/list-screen';
import { ObserverScreen } from './observer-mode/observer-screen';
import { asOnlyPage } from './parts/navigation/as-only-page';
import { Gate } from './parts/navigation/gate';
import { StartScreen } from './start-observation/start-screen';

const blockBack: CanDeactivateFn<unknown> = (_screen, _route, _state, { url }) =>
  inject(Gate).mayLeaveFor(url);

/** The steps stay in the browser's history after the hand-over, and Back must pass them by. */
const notAfterHandOver: CanMatchFn = () => {
  const router = inject(Router);
  return !router.url.startsWith('/plan/') || router.parseUrl('/home');
};

const needsPlan: CanActivateFn = ({ paramMap }) => {
  const record = injectWorkspace().record(paramMap.get('id') ?? '');
  return (record && awaitsPlan(record)) || inject(Router).parseUrl('/home');
};

export const observationRoutes: Routes = [
  // Each step is a page with an address, so that every Back goes back one step.
  ...['start', 'start/encounter', 'start/observer'].map((path) => ({
    path,
    component: StartScreen,
    canMatch: [notAfterHandOver],
  })),
  {
    path: 'observer/:id',
    component: ObserverScreen,
    canActivate: [asOnlyPage],
    canDeactivate: [blockBack],
  },
  {
    path: 'plan/:id',
    component: LearningPlanScreen,
    canActivate: [needsPlan],
    canDeactivate: [(screen: LearningPlanScreen): Promise<boolean> => screen.leave()],
  },
  { path: 'my-observations', component: ListScreen },
  { path: 'my-observations/:id', component: DetailScreen },
  { path: '**', redirectTo: '/home' },
];
