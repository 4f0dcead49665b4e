import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Status } from '../../../rules/observation';

export const STATUS_LOOKS: Readonly<Record<Status, { label: string; tone: string }>> = {
  Draft: { label: 'Draft', tone: '' },
  FeedbackGiven: { label: 'Feedback given', tone: 'waiting' },
  Queued: { label: 'Queued', tone: 'waiting' },
  Submitted: { label: 'Submitted', tone: 'good' },
  Rejected: { label: 'Rejected', tone: 'bad' },
};

@Component({
  selector: 'app-status-tag',
  template: '{{ looks[status()].label }}',
  host: { class: 'tag', '[class]': 'looks[status()].tone' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StatusTag {
  readonly status = input.required<Status>();

  protected readonly looks = STATUS_LOOKS;
}
