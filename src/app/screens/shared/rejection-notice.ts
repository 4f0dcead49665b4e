import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { REFUSALS } from '../../../rules/refusals';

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
      The school's records did not accept this observation.
      @if (restorable(); as missing) {
        The programme office can restore {{ missing }}; then submit it again.
      } @else {
        You can edit the action plan and submit it again.
      }
    </p>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RejectionNotice {
  readonly reason = input.required<string>();

  protected readonly restorable = computed(() => RESTORABLE.get(this.reason()));
}
