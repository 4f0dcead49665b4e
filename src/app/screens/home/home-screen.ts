import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import { IonRefresher } from '@ionic/angular/ion-refresher';
import { IonRefresherContent } from '@ionic/angular/ion-refresher-content';
import { NavController } from '@ionic/angular/nav-controller';
import { progressOf } from '../../../rules/progress';
import { injectWorkspace } from '../../records/workspaces';
import { DeviceNotices } from '../shared/device-notices';
import { counted } from '../shared/labels';
import { PageHeader } from '../shared/page-header';
import { PullToRefresh, RefreshButton } from '../shared/refresh';
import { RotationRow } from './rotation-row';
import { SignOutButton } from './sign-out-button';

@Component({
  selector: 'app-home',
  imports: [
    DeviceNotices,
    IonButton,
    IonContent,
    IonFooter,
    IonRefresher,
    IonRefresherContent,
    PageHeader,
    PullToRefresh,
    RefreshButton,
    RotationRow,
    SignOutButton,
  ],
  templateUrl: './home-screen.html',
  styles: `
    .account {
      flex-wrap: wrap;
      gap: 0 12px;
      padding-inline-end: 8px;
    }
    .account .row-text {
      flex-basis: 9rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HomeScreen {
  protected readonly workspace = injectWorkspace();
  protected readonly navigation = inject(NavController);
  protected readonly counted = counted;

  protected readonly rows = computed(() =>
    this.workspace.rotations.value()?.map((rotation) => ({
      rotation,
      progress: progressOf(rotation, this.workspace.observations()),
    })),
  );
  /** A refusal can arrive long after Submit, and would otherwise pass unseen. */
  protected readonly rejectedCount = computed(
    () => this.workspace.observations().filter(({ status }) => status === 'Rejected').length,
  );
}
