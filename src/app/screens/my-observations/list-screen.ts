import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  linkedSignal,
  signal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonRefresher } from '@ionic/angular/ion-refresher';
import { IonRefresherContent } from '@ionic/angular/ion-refresher-content';
import { NavController } from '@ionic/angular/nav-controller';
import { formatDay } from '../../../rules/days';
import { STATUSES } from '../../../rules/observation';
import { lastMoved } from '../../../rules/progress';
import { injectWorkspace } from '../../records/workspaces';
import { DeviceNotices } from '../shared/device-notices';
import { PageHeader } from '../shared/page-header';
import { Paging } from '../shared/paging';
import { PullToRefresh, RefreshButton } from '../shared/refresh';
import { STATUS_LOOKS, StatusTag } from './status-tag';

@Component({
  selector: 'app-my-observations',
  imports: [
    DeviceNotices,
    IonButton,
    IonContent,
    IonRefresher,
    IonRefresherContent,
    PageHeader,
    PullToRefresh,
    RefreshButton,
    StatusTag,
  ],
  templateUrl: './list-screen.html',
  styleUrl: './list-screen.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ListScreen {
  protected readonly workspace = injectWorkspace();
  protected readonly navigation = inject(NavController);
  protected readonly statuses = STATUSES;
  protected readonly looks = STATUS_LOOKS;
  protected readonly formatDay = formatDay;
  protected readonly lastMoved = lastMoved;

  /** Also those that have left the roster but still have observations. */
  protected readonly rotations = computed(() => {
    const names = new Map(this.workspace.rotations.value()?.map(({ id, name }) => [id, name]));
    for (const { rotationId, rotationName } of this.workspace.observations()) {
      if (!names.has(rotationId)) names.set(rotationId, rotationName);
    }
    return [...names].map(([id, name]) => ({ id, name }));
  });

  protected readonly rotationFilter = linkedSignal<{ id: string }[], string>({
    source: this.rotations,
    computation: (rotations, previous) =>
      rotations.find(({ id }) => id === previous?.value)?.id ?? '',
  });
  protected readonly statusFilter = signal('');

  protected readonly matches = new Paging(
    computed(() => {
      const [rotationId, status] = [this.rotationFilter(), this.statusFilter()];
      return this.workspace
        .observations()
        .filter((one) => !rotationId || one.rotationId === rotationId)
        .filter((one) => !status || one.status === status);
    }),
    () => [this.rotationFilter(), this.statusFilter()],
  );
}
