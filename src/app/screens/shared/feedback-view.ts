import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Feedback } from '../../../rules/observation';
import { DOMAINS } from '../../../rules/roster';
import { DOMAIN_LABELS } from './labels';

@Component({
  selector: 'app-feedback-view',
  template: `
    <dl class="group">
      @for (part of parts(); track part.label) {
        <div class="row row-text">
          <dt class="secondary">{{ part.label }}</dt>
          <dd class="written" dir="auto" [textContent]="part.text"></dd>
        </div>
      }
    </dl>
  `,
  styles: `
    dd {
      margin: 0;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FeedbackView {
  readonly feedback = input.required<Feedback>();

  protected readonly parts = computed(() => {
    const { wentWell, toImprove, domainComments } = this.feedback();
    return [
      { label: 'What went well', text: wentWell },
      { label: 'What to improve', text: toImprove },
      ...DOMAINS.map((domain) => ({ label: DOMAIN_LABELS[domain], text: domainComments[domain] })),
    ]
      .map(({ label, text = '' }) => ({ label, text: text.trim() }))
      .filter(({ text }) => text);
  });
}
