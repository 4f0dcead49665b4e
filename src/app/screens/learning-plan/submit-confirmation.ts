import { Component, computed, inject, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { NavController } from '@ionic/angular/nav-controller';
import { checkmarkCircle, cloudUploadOutline } from 'ionicons/icons';
import { timer } from 'rxjs';
import type { Summary } from '../../../rules';
import { injectWorkspace } from '../../records/workspaces';
import { TakesFocus } from '../parts/page/takes-focus';
import { isolated, TROUBLES } from '../parts/words';

/** On a working network the answer comes within this, and "when online" would only flash by. */
const USUAL_SEND_MS = 800;

@Component({
  selector: 'app-submit-confirmation',
  imports: [IonButton, IonIcon, TakesFocus],
  template: `
    <div class="centred" role="status" [class]="sent() ? 'good' : 'waiting'">
      <ion-icon aria-hidden="true" [icon]="sent() ? icons.sent : icons.waiting" />
      <h2 appTakesFocus>{{ heading() }}</h2>
      <p class="secondary">{{ detail() }}</p>
    </div>
    <ion-button expand="block" (click)="navigation.navigateRoot('/home', { replaceUrl: true })"
      >Done</ion-button
    >
  `,
})
export class SubmitConfirmation {
  private readonly trouble = injectWorkspace().trouble;
  private readonly overdue = toSignal(timer(USUAL_SEND_MS));

  readonly record = input.required<Summary>();

  protected readonly navigation = inject(NavController);
  protected readonly icons = { sent: checkmarkCircle, waiting: cloudUploadOutline };
  protected readonly sent = computed(() => this.record().status === 'Submitted');
  protected readonly heading = computed(() => {
    if (this.sent()) return 'Observation submitted';
    const delayed = this.trouble() || this.overdue() !== undefined;
    return delayed ? 'Saved, will send when online' : 'Saved, sending…';
  });
  protected readonly detail = computed(() => {
    if (this.sent()) return `It now counts toward ${isolated(this.record().rotationName)}.`;
    const trouble = this.trouble();
    const cause = trouble ? `${TROUBLES[trouble]}. ` : '';
    return `${cause}Until it is sent, it is only on this device and does not count.`;
  });
}
