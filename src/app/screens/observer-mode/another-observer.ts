import { ChangeDetectionStrategy, Component, computed, input, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import type { DeviceRecord } from '../../../rules/observation';
import type { Observer } from '../../../rules/roster';
import { injectWorkspace } from '../../records/workspaces';
import { ObserverPicker } from '../shared/observer-picker';
import { TakesFocus } from '../shared/takes-focus';

/** Takes the form's place after the third surname mismatch. */
@Component({
  selector: 'app-another-observer',
  imports: [IonButton, IonContent, IonFooter, ObserverPicker, TakesFocus],
  template: `
    <ion-content
      ><h2 appTakesFocus>Choose a different observer</h2>
      <p class="notice bad" role="alert">
        The surname did not match three times. The feedback written so far is kept.
      </p>
      <app-observer-picker [observers]="others()" [(chosen)]="chosen" />
    </ion-content>
    @let observer = chosen();
    <ion-footer>
      <ion-button expand="block" [disabled]="!observer" (click)="observer && picked.emit(observer)">
        Continue with this observer
      </ion-button>
    </ion-footer>
  `,
  styles: `
    :host {
      display: contents;
    }
    h2 {
      margin-top: 0;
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
