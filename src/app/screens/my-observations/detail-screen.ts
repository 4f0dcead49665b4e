import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import { NavController } from '@ionic/angular/nav-controller';
import { from } from 'rxjs';
import { formatDay } from '../../../rules/days';
import { lastMoved } from '../../../rules/progress';
import { isUnfinished, resume } from '../../../rules/status';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave } from '../shared/autosave';
import { Confirmation } from '../shared/confirmation';
import { FeedbackView } from '../shared/feedback-view';
import { PageHeader } from '../shared/page-header';
import { RejectionNotice } from '../shared/rejection-notice';
import { SaveFailure } from '../shared/save-failure';
import { StatusTag } from './status-tag';

@Component({
  selector: 'app-observation-detail',
  imports: [
    FeedbackView,
    IonButton,
    IonContent,
    IonFooter,
    PageHeader,
    RejectionNotice,
    SaveFailure,
    StatusTag,
  ],
  templateUrl: './detail-screen.html',
  styles: `
    header {
      display: grid;
      gap: 4px;
      justify-items: start;
      margin-bottom: 16px;
    }
    h2 {
      margin: 4px 0 0;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DetailScreen {
  private readonly id = inject(ActivatedRoute).snapshot.paramMap.get('id') ?? '';
  private readonly workspace = injectWorkspace();
  private readonly navigation = inject(NavController);
  private readonly confirmation = inject(Confirmation);
  private readonly storedText = toSignal(from(this.workspace.submittedText.stored(this.id)));

  protected readonly autosave = new Autosave();
  protected readonly formatDay = formatDay;
  protected readonly lastMoved = lastMoved;
  protected readonly isUnfinished = isUnfinished;

  protected readonly summary = computed(() =>
    this.workspace.observations().find(({ id }) => id === this.id),
  );
  protected readonly record = computed(() => this.workspace.store.get(this.id));
  /** Undefined while it is being read, and null if the device has no copy. */
  protected readonly narrative = computed(() =>
    this.summary()?.status === 'Submitted'
      ? (this.workspace.submittedText.recent(this.id) ?? this.storedText())
      : this.record(),
  );

  protected async goBack(): Promise<void> {
    await this.navigation.navigateBack('/my-observations');
  }

  /** Opening a Draft locks it, and the gate takes the app to Observer Mode. */
  protected async resumeDraft(): Promise<void> {
    await this.autosave.track(this.workspace.store.change(this.id, resume));
  }

  protected async resumePlan(): Promise<void> {
    await this.navigation.navigateForward(['/plan', this.id]);
  }

  protected async delete(): Promise<void> {
    const confirmed = await this.confirmation.ask({
      header: 'Delete this observation?',
      message: 'It is only on this device. Any feedback in it will be gone for good.',
      decline: 'Keep',
      accept: 'Delete',
    });
    if (confirmed && (await this.autosave.track(this.workspace.store.delete(this.id)))) {
      await this.goBack();
    }
  }
}
