import { Component, computed, input } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import { startWith, switchMap } from 'rxjs';
import { lengthFault, textLength, TextLimit } from '../../../../rules/text-limits';
import { FieldFault } from './field-fault';

export function textControl(limit: TextLimit): FormControl<string> {
  return new FormControl('', {
    nonNullable: true,
    validators: ({ value }) => (lengthFault(value as string, limit) ? { length: true } : null),
  });
}

let fieldCount = 0;

@Component({
  selector: 'app-text-field',
  imports: [FieldFault, IonTextarea, ReactiveFormsModule],
  templateUrl: './text-field.html',
})
export class TextField {
  readonly label = input.required<string>();
  readonly control = input.required<FormControl<string>>();
  readonly limit = input.required<TextLimit>();
  /** The form has been tried, so text that is too short is a fault and no longer just unfinished. */
  readonly attempted = input.required<boolean>();

  protected readonly id = `text-field-${++fieldCount}`;
  protected readonly required = computed(() => this.limit().min > 0);

  private readonly text = toSignal(
    toObservable(this.control).pipe(
      switchMap((control) => control.valueChanges.pipe(startWith(control.value))),
    ),
    { initialValue: '' },
  );
  private readonly length = computed(() => textLength(this.text()));

  protected readonly fault = computed(() =>
    this.attempted() || this.length() > this.limit().max
      ? lengthFault(this.text(), this.limit())
      : null,
  );

  /** Speaks up only near a limit. */
  protected readonly count = computed(() => {
    const { min, max } = this.limit();
    const length = this.length();
    if (length < min) return length === 0 ? `${min}+ characters` : `${min - length} more to go`;
    if (length > max) return `${length - max} too many`;
    return length > max * 0.9 ? `${max - length} left` : '';
  });
}
