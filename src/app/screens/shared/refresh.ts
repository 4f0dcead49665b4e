import { ChangeDetectionStrategy, Component, Directive, ElementRef, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { refreshOutline } from 'ionicons/icons';
import { injectWorkspace } from '../../records/workspaces';

@Directive({ selector: 'ion-refresher[appPullToRefresh]', host: { '(ionRefresh)': 'refresh()' } })
export class PullToRefresh {
  private readonly workspace = injectWorkspace();
  private readonly refresher = inject<ElementRef<HTMLIonRefresherElement>>(ElementRef);

  protected async refresh(): Promise<void> {
    await this.workspace.refresh();
    await this.refresher.nativeElement.complete();
  }
}

/** Pulling has no keyboard path, and this is it. */
@Component({
  selector: 'app-refresh-button',
  imports: [IonButton, IonIcon],
  template: `
    <ion-button fill="clear" aria-label="Refresh" (click)="workspace.refresh()">
      <ion-icon
        slot="icon-only"
        aria-hidden="true"
        [icon]="icon"
        [class.busy]="workspace.refreshing()"
      />
    </ion-button>
  `,
  styles: `
    :host {
      display: flex;
    }
    .busy {
      opacity: 0.45;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RefreshButton {
  protected readonly workspace = injectWorkspace();
  protected readonly icon = refreshOutline;
}
