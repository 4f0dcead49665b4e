import { Component, computed, input } from '@angular/core';
import { LOST, REFUSALS } from '../../../../rules/refusals';

const RESTORABLE: ReadonlyMap<string, string> = new Map([
  [REFUSALS.observer, 'the observer'],
  [REFUSALS.encounterType, 'the encounter type'],
  [REFUSALS.rotation, 'the rotation'],
]);

@Component({
  selector: 'app-rejection-notice',
  template: `
    <p class="notice bad" role="alert">
      <strong>{{ reason() }}</strong>
      {{ advice() }}
    </p>
  `,
})
export class RejectionNotice {
  readonly reason = input.required<string>();

  protected readonly advice = computed(() => {
    if (this.reason() === LOST) {
      return 'This device cannot send it again, so it no longer counts. Tell the programme office.';
    }
    const missing = RESTORABLE.get(this.reason());
    const next = missing
      ? `The programme office can restore ${missing}; then submit it again.`
      : 'You can edit the action plan and submit it again.';
    return `The school's records did not accept this observation. ${next}`;
  });
}
