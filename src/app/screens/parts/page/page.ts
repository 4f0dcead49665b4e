import { booleanAttribute, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonTitle } from '@ionic/angular/ion-title';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { chevronBack, refreshOutline } from 'ionicons/icons';
import { injectWorkspace } from '../../../records/workspaces';
import { Autosave } from '../forms/autosave';
import { Back } from '../navigation/back';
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
  readonly heading = input.required<string>();
  readonly hasBack = input(true);
  readonly refreshable = input(false, { transform: booleanAttribute });

  protected readonly workspace = injectWorkspace();
  protected readonly back = inject(Back);
  protected readonly autosave = inject(Autosave, { optional: true });
  protected readonly icons = { back: chevronBack, refresh: refreshOutline };
}
