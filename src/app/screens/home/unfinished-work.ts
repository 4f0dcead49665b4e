import { Component, computed, output } from '@angular/core';
import { isLost, isUnfinished } from '../../../rules';
import { injectWorkspace } from '../../records/workspaces';
import { RowText } from '../parts/page/row-text';
import { joined, tally } from '../parts/words';

/** What exists only on this device and waits for the learner. */
@Component({
  selector: 'app-unfinished-work',
  imports: [RowText],
  template: `
    @if (next(); as next) {
      <button class="group row" [class]="tone()" (click)="opened.emit(next.address)">
        <app-row-text [heading]="next.heading" [detail]="next.detail" />
      </button>
    }
  `,
  host: { role: 'status' },
})
export class UnfinishedWork {
  private readonly workspace = injectWorkspace();
  private readonly records = computed(() => this.workspace.unsent().filter(isUnfinished));

  readonly opened = output<string>();

  protected readonly tone = computed(() =>
    this.records().some(({ status }) => status === 'Rejected') ? 'bad' : 'waiting',
  );
  protected readonly next = computed(() => {
    const [record, ...others] = this.records();
    if (!record) return null;
    if (others.length > 0) {
      const heading = `${others.length + 1} observations need attention`;
      return { heading, detail: tally(this.records()), address: '/my-observations' };
    }
    const detail = joined(record.encounterTypeName, record.observerName);
    if (record.status === 'FeedbackGiven') {
      return { heading: 'Write your action plan', detail, address: `/plan/${record.id}` };
    }
    // A Draft opens on its detail, since resuming it locks the device.
    const refusal = isLost(record) ? '1 observation no longer counts' : '1 observation rejected';
    const heading = record.status === 'Draft' ? 'A draft needs its observer' : refusal;
    return { heading, detail, address: `/my-observations/${record.id}` };
  });
}
