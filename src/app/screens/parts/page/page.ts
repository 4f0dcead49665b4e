import { booleanAttribute, Component, DestroyRef, ElementRef, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonTitle } from '@ionic/angular/ion-title';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import { chevronBack, refreshOutline } from 'ionicons/icons';
import { injectWorkspace } from '../../../records/workspaces';
import { Autosave } from '../forms/autosave';
import { DeviceNotices } from './device-notices';
import { PullToRefresh } from './pull-to-refresh';

/** The frame of each signed-in screen. It takes a `[subtitle]`, a `[slot=end]` and an `ion-footer`. */
@Component({
  selector: 'app-page',
  imports: [
    DeviceNotices,
    IonButton,
    IonContent,
    IonHeader,
    IonIcon,
    IonTitle,
    IonToolbar,
    PullToRefresh,
  ],
  templateUrl: './page.html',
  styleUrl: './page.css',
  host: { class: 'ion-page' },
})
export class Page {
  private readonly navigation = inject(NavController);

  readonly heading = input.required<string>();
  readonly hasBack = input(true);
  readonly refreshable = input(false, { transform: booleanAttribute });
  /** For a screen with steps: goes back one, and says whether there was one to go back to. */
  readonly stepBack = input((): boolean => false);

  protected readonly workspace = injectWorkspace();
  protected readonly autosave = inject(Autosave, { optional: true });
  protected readonly icons = { back: chevronBack, refresh: refreshOutline };

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // Ionic keeps the pages beneath the one on show, and they hear Android's back too.
    const androidBack = inject(Platform).backButton.subscribeWithPriority(2, (passOn) =>
      this.hasBack() && host.offsetWidth > 0 ? this.goBack() : passOn(),
    );
    inject(DestroyRef).onDestroy(() => androidBack.unsubscribe());
  }

  async goBack(): Promise<void> {
    if (this.stepBack()() || (await this.navigation.pop())) return;
    await this.navigation.navigateBack('/home', { replaceUrl: true });
  }
}
