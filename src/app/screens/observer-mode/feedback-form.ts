import { computed, Signal, signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl, FormGroup } from '@angular/forms';
import * as rules from '../../../rules';
import { TextControl, textControl } from '../parts/forms/text-field';
import { isolated } from '../parts/words';

function commentControls(): Record<rules.Domain, TextControl> {
  const entries = rules.DOMAINS.map((domain) => [domain, textControl(rules.COMMENT_LIMIT)]);
  return Object.fromEntries(entries) as Record<rules.Domain, TextControl>;
}

/** The observer's inputs and their faults. The surname is checked but never stored. */
export class FeedbackForm {
  readonly fields = new FormGroup({
    wentWell: textControl(rules.FEEDBACK_LIMIT),
    toImprove: textControl(rules.FEEDBACK_LIMIT),
    domainComments: new FormGroup(commentControls()),
    observerAttested: new FormControl(false, { nonNullable: true }),
  });
  /** Judged only at hand-back. Judged while typing, it would give guesses away uncounted. */
  readonly surname = new FormControl('', { nonNullable: true });
  readonly attempted = signal(false);
  /** The surname in the box has been tried, and did not match. */
  readonly missed = signal(false);

  private readonly ticked = toSignal(this.fields.controls.observerAttested.valueChanges);
  private readonly typed = toSignal(this.surname.valueChanges);

  readonly tickFault = computed(() =>
    this.attempted() && !this.ticked() ? 'Tick the box to confirm' : null,
  );
  readonly surnameFault = computed(() => {
    if (this.missed()) {
      // A namesake who typed the bare surname would sign in this observer's name.
      const name = isolated(this.record()?.observerName ?? '');
      return `Surname does not match. ${this.triesLeft()} If you are ${name}, type only your surname, whole. Anyone else: tap “Not ${name}?” above.`;
    }
    return this.attempted() && !this.typed()?.trim() ? 'Type your surname' : null;
  });
  readonly mismatches = computed(() => this.record()?.surnameMismatches ?? 0);
  readonly triesLeft = computed(() => {
    const left = rules.SURNAME_TRIES - this.mismatches();
    return left === 1 ? '1 try left.' : `${left} tries left.`;
  });

  constructor(private readonly record: Signal<rules.DeviceRecord | undefined>) {
    this.surname.valueChanges.subscribe(() => this.missed.set(false));
  }

  input(): rules.ObserverInput {
    const { domainComments, ...rest } = this.fields.getRawValue();
    const written = Object.entries(domainComments).filter(([, text]) => text !== '');
    return { ...rest, domainComments: Object.fromEntries(written) };
  }

  clearAttestation(): void {
    this.attempted.set(false);
    this.surname.reset();
    this.fields.controls.observerAttested.reset();
  }
}
