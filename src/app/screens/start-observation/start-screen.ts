import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import { IonRefresher } from '@ionic/angular/ion-refresher';
import { IonRefresherContent } from '@ionic/angular/ion-refresher-content';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import type { Subscription } from 'rxjs';
import { formatDay } from '../../../rules/days';
import type { Observer } from '../../../rules/roster';
import { startDraft } from '../../../rules/status';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave } from '../shared/autosave';
import { DOMAIN_LABELS } from '../shared/labels';
import { ObserverPicker } from '../shared/observer-picker';
import { PageHeader } from '../shared/page-header';
import { PullToRefresh, RefreshButton } from '../shared/refresh';
import { SaveFailure } from '../shared/save-failure';
import { TakesFocus } from '../shared/takes-focus';

@Component({
  selector: 'app-start-observation',
  imports: [
    IonButton,
    IonContent,
    IonFooter,
    IonRefresher,
    IonRefresherContent,
    ObserverPicker,
    PageHeader,
    PullToRefresh,
    RefreshButton,
    SaveFailure,
    TakesFocus,
  ],
  templateUrl: './start-screen.html',
  styles: `
    h2 {
      margin: 4px 0 16px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StartScreen {
  private readonly navigation = inject(NavController);
  private readonly platform = inject(Platform);
  private readonly draftId = crypto.randomUUID();
  private androidBack?: Subscription;

  protected readonly workspace = injectWorkspace();
  protected readonly autosave = new Autosave();
  protected readonly domains = DOMAIN_LABELS;
  protected readonly formatDay = formatDay;

  protected readonly rotationId = signal<string | null>(null);
  protected readonly encounterTypeId = signal<string | null>(null);
  protected readonly observer = signal<Observer | null>(null);

  protected readonly rotations = computed(() =>
    this.workspace.rotations.value()?.filter(({ active }) => active),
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

  ionViewDidEnter(): void {
    this.androidBack = this.platform.backButton.subscribeWithPriority(2, () => this.stepBack());
  }

  ionViewWillLeave(): void {
    this.androidBack?.unsubscribe();
  }

  protected stepBack(): void {
    this.observer.set(null);
    if (this.encounterType()) this.encounterTypeId.set(null);
    else if (this.rotation()) this.rotationId.set(null);
    else void this.navigation.navigateBack('/home');
  }

  /** The new Draft is locked, and the gate takes the app to it. */
  protected async handOver(): Promise<void> {
    const encounter = this.encounter();
    if (!encounter) return;
    const draft = startDraft(this.draftId, this.workspace.user.id, encounter, new Date());
    await this.autosave.track(this.workspace.store.add(draft));
  }
}
