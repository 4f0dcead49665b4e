import { Component } from '@angular/core';
import { IonRefresher } from '@ionic/angular/ion-refresher';
import { IonRefresherContent } from '@ionic/angular/ion-refresher-content';
import { injectWorkspace } from '../../../records/workspaces';

@Component({
  selector: 'app-pull-to-refresh',
  imports: [IonRefresher, IonRefresherContent],
  template: `
    <ion-refresher #refresher slot="fixed" (ionRefresh)="refresh(refresher)">
      <ion-refresher-content />
    </ion-refresher>
  `,
  host: { slot: 'fixed', style: 'display: contents' },
})
export class PullToRefresh {
  private readonly workspace = injectWorkspace();

  protected async refresh(refresher: IonRefresher): Promise<void> {
    await this.workspace.refresh();
    await refresher.complete();
  }
}
