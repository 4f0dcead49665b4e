import { ChangeDetectionStrategy, Component, computed, input, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { DeviceRecord } from '../../../rules/observation';
import type { Observer } from '../../../rules/roster';
import { injectWorkspace } from '../../records/workspaces';
import { ObserverPicker } from '../shared/observer-picker';
import { TakesFocus } from '../shared/takes-focus';

/** Takes the form's place after the third surname mismatch. */
@Component({
  selector: 'app-another-observer',
  imports: [IonButton, ObserverPicker, TakesFocus],
  template: `
    <h2 appTakesFocus>Choose a different observer</h2>
    <p class="notice bad" role="alert">
      The surname did not match three times. The feedback written so far is kept.
    </p>
    <app-observer-picker [observers]="others()" [(chosen)]="chosen" />
    @let observer = chosen();
    <div class="actions">
      <ion-button expand="block" [disabled]="!observer" (click)="observer && picked.emit(observer)">
        Continue with this observer
      </ion-button>
    </div>
  `,
  styles: `
    h2 {
      scroll-margin-top: 100vh;
    }
    .actions {
      position: sticky;
      bottom: -24px;
      margin: 0;
      padding: 12px 0;
      background: var(--ground);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AnotherObserver {
  readonly record = input.required<DeviceRecord>();
  readonly picked = output<Observer>();

  private readonly rotations = injectWorkspace().rotations.value;

  protected readonly chosen = signal<Observer | null>(null);
  protected readonly others = computed(() => {
    const { rotationId, observerId } = this.record();
    const observers = this.rotations()?.find(({ id }) => id === rotationId)?.observers ?? [];
    return observers.filter(({ id }) => id !== observerId);
  });
}
