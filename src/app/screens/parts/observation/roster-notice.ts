import { Component, computed, input } from '@angular/core';
import type { DeviceRecord } from '../../../../rules';
import { injectWorkspace } from '../../../records/workspaces';

/** Says that the school would refuse a Draft, before anyone spends time on it. */
@Component({
  selector: 'app-roster-notice',
  template: `
    @if (missing(); as name) {
      <p class="notice bad">
        <strong
          ><bdi>{{ name }}</bdi> is no longer on the school's list</strong
        >
        This observation cannot be submitted until the programme office restores that entry.
      </p>
    }
  `,
})
export class RosterNotice {
  private readonly rotations = injectWorkspace().rotations;

  readonly record = input.required<DeviceRecord>();

  protected readonly missing = computed(() => {
    const record = this.record();
    const rotation = this.rotations()?.find(({ id }) => id === record.rotationId);
    if (!rotation) return this.rotations() && record.rotationName;
    // A closed rotation's lists may not have been fetched yet.
    if (!rotation.active && rotation.observers.length === 0) return null;
    if (!rotation.observers.some(({ id }) => id === record.observerId)) return record.observerName;
    const isOffered = rotation.encounterTypes.some(({ id }) => id === record.encounterTypeId);
    return isOffered ? null : record.encounterTypeName;
  });
}
