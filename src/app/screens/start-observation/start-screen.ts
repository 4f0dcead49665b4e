import { Component, computed, inject, input, signal } from '@angular/core';
import type { Params } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonFooter } from '@ionic/angular/ion-footer';
import { NavController } from '@ionic/angular/nav-controller';
import { Observer, startDraft } from '../../../rules';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave } from '../parts/forms/autosave';
import { ObserverPicker } from '../parts/observation/observer-picker';
import { Page } from '../parts/page/page';
import { RowText } from '../parts/page/row-text';
import { TakesFocus } from '../parts/page/takes-focus';
import * as words from '../parts/words';

@Component({
  selector: 'app-start-observation',
  imports: [IonButton, IonFooter, ObserverPicker, Page, RowText, TakesFocus],
  providers: [Autosave],
  templateUrl: './start-screen.html',
})
export class StartScreen {
  private readonly autosave = inject(Autosave);
  private readonly navigation = inject(NavController);
  private readonly draftId = crypto.randomUUID();

  /** The choices so far, from the address. */
  readonly rotationId = input<string>();
  readonly encounterTypeId = input<string>();

  protected readonly workspace = injectWorkspace();
  protected readonly words = words;

  protected readonly observer = signal<Observer | null>(null);

  protected readonly rotations = computed(() =>
    this.workspace.rotations()?.filter(({ active }) => active),
  );
  protected readonly rotation = computed(() =>
    this.rotations()?.find(({ id }) => id === this.rotationId()),
  );
  protected readonly encounterType = computed(() =>
    this.rotation()?.encounterTypes.find(({ id }) => id === this.encounterTypeId()),
  );
  protected readonly encounter = computed(() => {
    const rotation = this.rotation();
    const encounterType = this.encounterType();
    // Looked up again, since a refresh may have removed the one who was picked.
    const observer = rotation?.observers.find(({ id }) => id === this.observer()?.id);
    return rotation && encounterType && observer && { rotation, encounterType, observer };
  });

  protected pickRotation(rotationId: string): void {
    this.openStep('/start/encounter', { rotationId });
  }

  protected pickEncounterType(encounterTypeId: string): void {
    this.openStep('/start/observer', { rotationId: this.rotationId(), encounterTypeId });
  }

  /** The new Draft is locked, and the gate takes the app to it. */
  protected async handOver(): Promise<void> {
    const encounter = this.encounter();
    if (!encounter) return;
    const draft = startDraft(this.draftId, this.workspace.user().id, encounter, new Date());
    await this.autosave.track(this.workspace.add(draft));
  }

  private openStep(address: string, queryParams: Params): void {
    void this.navigation.navigateForward(address, { queryParams, animated: false });
  }
}
