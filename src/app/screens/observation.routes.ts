import { inject } from '@angular/core';
import { CanActivateFn, CanDeactivateFn, Router, Routes } from '@angular/router';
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

const needsPlan: CanActivateFn = ({ paramMap }) => {
  const record = injectWorkspace().record(paramMap.get('id') ?? '');
  return (record && awaitsPlan(record)) || inject(Router).parseUrl('/home');
};

export const observationRoutes: Routes = [
  { path: 'start', component: StartScreen },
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
