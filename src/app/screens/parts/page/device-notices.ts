import { Component, inject } from '@angular/core';
import { injectWorkspace } from '../../../records/workspaces';
import { Session } from '../../../school/session';
import { TROUBLES } from '../../../school/trouble';
import { counted } from '../observation/labels';

/** Says when what the page shows may be incomplete. */
@Component({
  selector: 'app-device-notices',
  template: `
    @if (workspace.trouble(); as trouble) {
      <p class="notice">
        <strong>{{ troubles[trouble] }}</strong>
        @if (workspace.rotations()) {
          This may be out of date, but you can keep working.
        }
        The app keeps trying.
        @if (session.looksExpired()) {
          You may need to sign in again first.
        }
      </p>
    }
    @if (workspace.damagedCount(); as damaged) {
      <p class="notice bad">
        <strong>{{ counted(damaged, 'observation') }} on this device could not be read</strong>
        The damaged data has been left in place. Your other observations are not affected.
      </p>
    }
  `,
  host: { role: 'status' },
})
export class DeviceNotices {
  protected readonly workspace = injectWorkspace();
  protected readonly session = inject(Session);
  protected readonly troubles = TROUBLES;
  protected readonly counted = counted;
}
