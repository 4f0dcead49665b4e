import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonTitle } from '@ionic/angular/ion-title';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { chevronBack } from 'ionicons/icons';

@Component({
  selector: 'app-page-header',
  imports: [IonButton, IonHeader, IonIcon, IonTitle, IonToolbar],
  template: `
    <ion-header>
      <ion-toolbar>
        @if (hasBack()) {
          <ion-button slot="start" fill="clear" aria-label="Back" (click)="back.emit()">
            <ion-icon slot="icon-only" aria-hidden="true" [icon]="backIcon" />
          </ion-button>
        }
        <ion-title>
          <h1 tabindex="-1">{{ heading() }}</h1>
        </ion-title>
        <div slot="end"><ng-content /></div>
      </ion-toolbar>
      <ng-content select="[below]" />
    </ion-header>
  `,
  styles: `
    [slot='end'] {
      display: flex;
      align-items: center;
      padding-inline-end: 4px;
    }
    ion-title.ios {
      padding-inline: 56px;
    }
    ion-title.md {
      padding-inline: 16px 0;
      font-size: min(1.25rem, 24px, 6vw);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PageHeader {
  readonly heading = input.required<string>();
  readonly hasBack = input(true);
  readonly back = output();

  protected readonly backIcon = chevronBack;
}
