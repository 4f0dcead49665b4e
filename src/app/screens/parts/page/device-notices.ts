import { Component, inject } from '@angular/core';
import { injectWorkspace } from '../../../records/workspaces';
import { Session } from '../../../school/session';
import * as words from '../words';

/** Says when what the page shows may be incomplete. */
@Component({
  selector: 'app-device-notices',
  template: `
    @if (workspace.trouble(); as trouble) {
      <p class="notice">
        <strong>{{ words.TROUBLES[trouble] }}</strong>
        The app keeps trying. {{ workspace.rotations() ? 'You can go on working.' : '' }}
        {{ session.looksExpired() ? 'You may need to sign in again first.' : '' }}
      </p>
    }
    @if (workspace.damagedCount(); as damaged) {
      <p class="notice bad">
        <strong
          >{{ words.counted(damaged, 'observation') }} on this device could not be read</strong
        >
        The damaged data has been left in place. Your other observations are not affected.
      </p>
    }
  `,
  host: { role: 'status' },
})
export class DeviceNotices {
  protected readonly workspace = injectWorkspace();
  protected readonly session = inject(Session);
  protected readonly words = words;
}
