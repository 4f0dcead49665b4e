import { Component, computed, input } from '@angular/core';
import { DOMAINS, Feedback } from '../../../../rules';
import * as words from '../words';

@Component({
  selector: 'app-feedback-view',
  template: `
    @for (part of parts(); track part.label) {
      <section class="note" [class]="part.tone">
        <h3>{{ part.label }}</h3>
        <p class="written" [textContent]="part.text?.trim()"></p>
      </section>
    }
  `,
})
export class FeedbackView {
  readonly feedback = input.required<Feedback>();

  protected readonly parts = computed(() => {
    const { wentWell, toImprove, domainComments } = this.feedback();
    return [
      { label: 'What went well', text: wentWell, tone: 'good' },
      { label: 'What to improve', text: toImprove, tone: 'waiting' },
      ...DOMAINS.map((key) => ({ label: words.LABELS[key], text: domainComments[key], tone: '' })),
    ].filter(({ text }) => text?.trim());
  });
}
