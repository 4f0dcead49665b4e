import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { injectWorkspace } from '../../records/workspaces';
import { Session } from '../../school/session';
import { counted } from './labels';

/** Says when what the page shows may be incomplete. */
@Component({
  selector: 'app-device-notices',
  template: `
    @if (workspace.api.offline() && workspace.rotations.value()) {
      <p class="notice">
        <strong>You are offline</strong>
        You can keep working; observations send when you reconnect.
        @if (session.looksExpired()) {
          You may need to sign in again first.
        }
      </p>
    }
    @if (workspace.store.damagedCount(); as damaged) {
      <p class="notice bad">
        <strong>{{ counted(damaged, 'observation') }} on this device could not be read</strong>
        The damaged data has been left in place. Your other observations are not affected.
      </p>
    }
  `,
  host: { role: 'status' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DeviceNotices {
  protected readonly workspace = injectWorkspace();
  protected readonly session = inject(Session);
  protected readonly counted = counted;
}
