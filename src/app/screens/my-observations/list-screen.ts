import { Component, computed, inject, linkedSignal, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { isUnfinished, STATUSES, Summary } from '../../../rules';
import { injectWorkspace } from '../../records/workspaces';
import { Page } from '../parts/page/page';
import { Paging } from '../parts/page/paging';
import { RowText } from '../parts/page/row-text';
import * as words from '../parts/words';

@Component({
  selector: 'app-my-observations',
  imports: [IonButton, Page, RowText],
  templateUrl: './list-screen.html',
  styleUrl: './list-screen.css',
})
export class ListScreen {
  protected readonly workspace = injectWorkspace();
  protected readonly navigation = inject(NavController);
  protected readonly statuses = STATUSES;
  protected readonly words = words;

  /** Also those that have left the roster but still have observations. Namesakes show dates. */
  protected readonly rotations = computed(() => {
    const listed = this.workspace.rotations() ?? [];
    const all = listed.map((one) => ({ id: one.id, name: one.name, dates: words.formatSpan(one) }));
    for (const { rotationId, rotationName, createdAt } of this.workspace.observations()) {
      if (all.some(({ id }) => id === rotationId)) continue;
      all.push({ id: rotationId, name: rotationName, dates: words.formatDay(createdAt) });
    }
    return all.map(({ id, name, dates }) => {
      const hasNamesake = all.some((other) => other.name === name && other.id !== id);
      return { id, dates, label: hasNamesake ? `${words.isolated(name)}, ${dates}` : name };
    });
  });

  protected readonly rotationFilter = linkedSignal<{ id: string }[], string>({
    source: this.rotations,
    computation: (all, previous) => all.find(({ id }) => id === previous?.value)?.id ?? '',
  });
  /** Shown beside the label too, since a narrow box cuts them off. */
  protected readonly chosenDates = computed(
    () => this.rotations().find(({ id }) => id === this.rotationFilter())?.dates,
  );
  protected readonly statusFilter = signal('');

  protected readonly matches = new Paging(
    () =>
      this.workspace
        .observations()
        .filter(({ rotationId }) => !this.rotationFilter() || rotationId === this.rotationFilter())
        .filter(({ status }) => !this.statusFilter() || status === this.statusFilter())
        .sort((a, b) => Number(isUnfinished(b)) - Number(isUnfinished(a))),
    () => [this.rotationFilter(), this.statusFilter()],
  );

  /** The time tells two unfinished records of one day apart. */
  protected observed(summary: Summary): string {
    const format = isUnfinished(summary) ? words.formatDayAndTime : words.formatDay;
    return format(summary.createdAt);
  }
}
