import { Component, computed, inject } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import type { DeviceRecord } from '../../../rules/observation';
import { isLost, isUnfinished } from '../../../rules/status';
import { injectWorkspace } from '../../records/workspaces';
import { tally } from './tally';

/** What exists only on this device and waits for the learner. */
@Component({
  selector: 'app-unfinished-work',
  template: `
    @if (next(); as next) {
      <button
        type="button"
        class="group row"
        [class]="tone()"
        (click)="navigation.navigateForward(next.address)"
      >
        <span class="row-text">
          <strong>{{ next.title }}</strong>
          <span class="secondary">{{ next.detail }}</span>
        </span>
      </button>
    }
  `,
  host: { role: 'status' },
})
export class UnfinishedWork {
  private readonly workspace = injectWorkspace();
  private readonly records = computed(() => this.workspace.unsent().filter(isUnfinished));

  protected readonly navigation = inject(NavController);
  protected readonly tone = computed(() =>
    this.records().some(({ status }) => status === 'Rejected') ? 'bad' : 'waiting',
  );
  protected readonly next = computed(() => {
    const records = this.records();
    if (records.length > 1) {
      const title = `${records.length} observations do not count yet`;
      return { title, detail: tally(records), address: '/my-observations' };
    }
    const [only] = records;
    return (
      only && { ...nextStep(only), detail: `${only.encounterTypeName} · ${only.observerName}` }
    );
  });
}

/** A Draft opens on its detail, since resuming it locks the device. */
function nextStep(record: DeviceRecord): { title: string; address: string } {
  if (record.status === 'FeedbackGiven')
    return { title: 'Write your action plan', address: `/plan/${record.id}` };
  const address = `/my-observations/${record.id}`;
  if (record.status === 'Draft') return { title: 'A draft needs its observer', address };
  return {
    title: isLost(record) ? '1 observation no longer counts' : '1 observation rejected',
    address,
  };
}
