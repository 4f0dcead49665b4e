import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Autosave } from './autosave';

/** Sits below a page's title, where scrolling cannot hide it. */
@Component({
  selector: 'app-save-failure',
  template: `
    @if (autosave().state() === 'failed') {
      <p class="notice bad">
        <strong>Not saved: this device's storage is full</strong>
        Keep this screen open, free some space, then try again.
      </p>
    }
  `,
  styles: `
    :host {
      display: block;
    }
    .notice {
      max-height: 30vh;
      margin: 0;
      overflow: auto;
      border-radius: 0;
    }
  `,
  host: { role: 'alert' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SaveFailure {
  readonly autosave = input.required<Autosave>();
}
