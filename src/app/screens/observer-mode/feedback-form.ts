import { computed, Signal, signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl, FormGroup, ValidationErrors, Validators } from '@angular/forms';
import { surnameMatches } from '../../../rules/names';
import type { DeviceRecord } from '../../../rules/observation';
import { Domain, DOMAINS } from '../../../rules/roster';
import { ObserverInput, SURNAME_TRIES } from '../../../rules/status';
import { COMMENT_LIMIT, FEEDBACK_LIMIT } from '../../../rules/text-limits';
import { textControl } from '../shared/text-field';

type CommentControls = Record<Domain, FormControl<string>>;

/** The observer's inputs and their faults. The surname is checked but never stored. */
export class FeedbackForm {
  readonly fields = new FormGroup({
    wentWell: textControl(FEEDBACK_LIMIT),
    toImprove: textControl(FEEDBACK_LIMIT),
    domainComments: new FormGroup(
      Object.fromEntries(
        DOMAINS.map((domain) => [domain, textControl(COMMENT_LIMIT)]),
      ) as CommentControls,
    ),
    observerAttested: new FormControl(false, {
      nonNullable: true,
      validators: (control) => Validators.requiredTrue(control),
    }),
  });
  readonly surname = new FormControl('', {
    nonNullable: true,
    validators: ({ value }) => this.checkSurname(value as string),
  });
  readonly attempted = signal(false);
  /** Set only at hand-back. Judged while typing, the field would give guesses away uncounted. */
  readonly surnameFault = signal<string | null>(null);

  private readonly tick = toSignal(this.fields.controls.observerAttested.statusChanges);
  readonly tickFault = computed(() =>
    this.attempted() && this.tick() !== 'VALID' ? 'Tick the box to confirm' : null,
  );

  constructor(private readonly record: Signal<DeviceRecord | undefined>) {}

  input(): ObserverInput {
    const { domainComments, ...rest } = this.fields.getRawValue();
    const written = Object.entries(domainComments).filter(([, text]) => text !== '');
    return { ...rest, domainComments: Object.fromEntries(written) };
  }

  showFaults(): void {
    this.attempted.set(true);
    const left = SURNAME_TRIES - (this.record()?.surnameMismatches ?? 0);
    if (this.surname.hasError('required')) {
      this.surnameFault.set('Type your surname');
    } else if (this.surname.hasError('mismatch')) {
      const tries = left === 1 ? '1 try' : `${left} tries`;
      this.surnameFault.set(`Surname does not match. ${tries} left.`);
    }
  }

  clearAttestation(): void {
    this.attempted.set(false);
    this.surnameFault.set(null);
    this.surname.reset();
    this.fields.controls.observerAttested.reset();
  }

  private checkSurname(typed: string): ValidationErrors | null {
    if (!typed.trim()) return { required: true };
    return surnameMatches(this.record()?.observerSurname ?? '', typed) ? null : { mismatch: true };
  }
}
