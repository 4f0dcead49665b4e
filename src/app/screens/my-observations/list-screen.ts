import { Component, computed, inject, linkedSignal, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { formatDay, formatDayAndTime, formatSpan } from '../../../rules/days';
import { STATUSES, Summary } from '../../../rules/observation';
import { isUnfinished } from '../../../rules/status';
import { injectWorkspace } from '../../records/workspaces';
import { whyNotLoaded } from '../../school/trouble';
import { initialsOf, STATUS_LOOKS } from '../parts/observation/labels';
import { Page } from '../parts/page/page';
import { Paging } from '../parts/page/paging';

@Component({
  selector: 'app-my-observations',
  imports: [IonButton, Page],
  templateUrl: './list-screen.html',
  styleUrl: './list-screen.css',
})
export class ListScreen {
  protected readonly workspace = injectWorkspace();
  protected readonly navigation = inject(NavController);
  protected readonly statuses = STATUSES;
  protected readonly looks = STATUS_LOOKS;
  protected readonly initialsOf = initialsOf;
  protected readonly whyNotLoaded = whyNotLoaded;

  /** Also those that have left the roster but still have observations. Namesakes show dates. */
  protected readonly rotations = computed(() => {
    const blocks = new Map(
      this.workspace
        .rotations()
        ?.map((one) => [one.id, { ...one, when: formatSpan(one) }] as const),
    );
    const all = new Map<string, { name: string; when: string }>(blocks);
    for (const { rotationId, rotationName: name, createdAt } of this.workspace.observations()) {
      if (!all.has(rotationId)) all.set(rotationId, { name, when: formatDay(createdAt) });
    }
    const isShared = (name: string): boolean =>
      [...all.values()].filter((one) => one.name === name).length > 1;
    return [...all].map(([id, { name, when }]) => ({
      id,
      label: isShared(name) ? `${name}, ${when}` : name,
    }));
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
        .filter((one) => !status || one.status === status)
        .sort((a, b) => Number(isUnfinished(b)) - Number(isUnfinished(a)));
    }),
    () => [this.rotationFilter(), this.statusFilter()],
  );

  /** The time tells two unfinished records of one day apart. */
  protected observed(summary: Summary): string {
    return (isUnfinished(summary) ? formatDayAndTime : formatDay)(summary.createdAt);
  }
}
