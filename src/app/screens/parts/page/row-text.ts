import { Component, input } from '@angular/core';

/** What a row says. Anything projected goes below. */
@Component({
  selector: 'app-row-text',
  template: `
    <strong
      ><bdi>{{ heading() }}</bdi></strong
    >&ngsp; <span class="secondary">{{ detail() }}</span>&ngsp;
    <ng-content />
  `,
  host: { class: 'row-text' },
})
export class RowText {
  readonly heading = input.required<string>();
  readonly detail = input.required<string>();
}
