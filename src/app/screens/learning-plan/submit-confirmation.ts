import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmarkCircle, cloudUploadOutline } from 'ionicons/icons';
import { timer } from 'rxjs';
import type { Summary } from '../../../rules/observation';
import { injectWorkspace } from '../../records/workspaces';
import { TakesFocus } from '../shared/takes-focus';

/** On a working network the answer comes within this, and "when online" would only flash by. */
const USUAL_SEND_MS = 800;

@Component({
  selector: 'app-submit-confirmation',
  imports: [IonButton, IonIcon, TakesFocus],
  template: `
    <div class="centred" role="status" [class]="sent() ? 'good' : 'waiting'">
      <ion-icon aria-hidden="true" [icon]="sent() ? icons.sent : icons.waiting" />
      <h2 appTakesFocus>{{ heading() }}</h2>
      <p class="secondary">
        @if (sent()) {
          It now counts toward {{ record().rotationName }}.
        } @else {
          It is safe on this device, and counts toward {{ record().rotationName }} once it is sent.
        }
      </p>
    </div>
    <ion-button expand="block" (click)="done.emit()">Done</ion-button>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SubmitConfirmation {
  readonly record = input.required<Summary>();
  readonly done = output();

  private readonly offline = injectWorkspace().api.offline;
  private readonly overdue = toSignal(timer(USUAL_SEND_MS));

  protected readonly icons = { sent: checkmarkCircle, waiting: cloudUploadOutline };
  protected readonly sent = computed(() => this.record().status === 'Submitted');
  protected readonly heading = computed(() => {
    if (this.sent()) return 'Observation submitted';
    const delayed = this.offline() || this.overdue() !== undefined;
    return delayed ? 'Saved, will send when online' : 'Saved, sending…';
  });
}
