import { Component, computed, input, Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import { lengthFault, textLength, TextLimit } from '../../../../rules';
import { FieldFault } from './field-fault';

export type TextControl = FormControl<string> & { limit: TextLimit; text: Signal<string> };

export function textControl(limit: TextLimit): TextControl {
  const control = new FormControl('', { nonNullable: true });
  control.addValidators(() => (lengthFault(control.value, limit) ? { length: true } : null));
  const text = toSignal(control.valueChanges, { initialValue: '' });
  return Object.assign(control, { limit, text });
}

let fieldCount = 0;

@Component({
  selector: 'app-text-field',
  imports: [FieldFault, IonTextarea, ReactiveFormsModule],
  templateUrl: './text-field.html',
  styles: `
    /* The count takes the first line below the box, which is all that shows above a keyboard. */
    span {
      float: right;
      margin-left: 12px;
    }
    /* With large text, a note goes under the count and does not flow around it. */
    p {
      display: flow-root;
      min-width: 50%;
    }
  `,
})
export class TextField {
  readonly label = input.required<string>();
  readonly control = input.required<TextControl>();
  /** The form has been tried, so text that is too short is a fault and no longer just unfinished. */
  readonly attempted = input.required<boolean>();

  protected readonly id = `text-field-${++fieldCount}`;
  protected readonly required = computed(() => this.control().limit.min > 0);

  protected readonly fault = computed(() => {
    const { text, limit } = this.control();
    return lengthFault(text(), this.attempted() ? limit : { ...limit, min: 0 });
  });

  /** Speaks up only near a limit. */
  protected readonly count = computed(() => {
    const { min, max } = this.control().limit;
    const length = textLength(this.control().text());
    if (length < min) return length === 0 ? `${min}+ characters` : `${min - length} more to go`;
    if (length > max) return `${length - max} too many`;
    return length > max * 0.9 ? `${max - length} left` : '';
  });
}
