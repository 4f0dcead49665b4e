import { Component, computed, input } from '@angular/core';
import type { Feedback } from '../../../../rules/observation';
import { DOMAINS } from '../../../../rules/roster';
import { DOMAIN_LABELS } from './labels';

@Component({
  selector: 'app-feedback-view',
  template: `
    @for (part of parts(); track part.label) {
      <section class="note" [class]="part.tone">
        <h3>{{ part.label }}</h3>
        <p class="written" [textContent]="part.text"></p>
      </section>
    }
  `,
})
export class FeedbackView {
  readonly feedback = input.required<Feedback>();

  protected readonly parts = computed(() => {
    const { wentWell, toImprove, domainComments } = this.feedback();
    return [
      { label: 'What went well', tone: 'good', text: wentWell.trim() },
      { label: 'What to improve', tone: 'waiting', text: toImprove.trim() },
      ...DOMAINS.map((domain) => ({
        label: DOMAIN_LABELS[domain],
        tone: '',
        text: domainComments[domain]?.trim(),
      })),
    ].filter(({ text }) => text);
  });
}
