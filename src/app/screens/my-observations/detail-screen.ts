import { Component, computed, inject, input } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { switchAll } from 'rxjs';
import { formatDay, formatDayAndTime } from '../../../rules/days';
import { isLost, isUnfinished, resume } from '../../../rules/status';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave } from '../parts/forms/autosave';
import { FeedbackView } from '../parts/observation/feedback-view';
import { STATUS_LOOKS } from '../parts/observation/labels';
import { RejectionNotice } from '../parts/observation/rejection-notice';
import { Confirmation } from '../parts/page/confirmation';
import { Page } from '../parts/page/page';

const DELETE = {
  header: 'Delete this observation?',
  message: 'It is only on this device. Any feedback in it will be gone for good.',
  decline: 'Keep',
  accept: 'Delete',
};

@Component({
  selector: 'app-observation-detail',
  imports: [FeedbackView, IonButton, Page, RejectionNotice],
  providers: [Autosave],
  templateUrl: './detail-screen.html',
})
export class DetailScreen {
  private readonly workspace = injectWorkspace();
  private readonly navigation = inject(NavController);
  private readonly confirmation = inject(Confirmation);
  private readonly autosave = inject(Autosave);

  readonly id = input.required<string>();

  protected readonly looks = STATUS_LOOKS;
  protected readonly formatDay = formatDay;
  protected readonly formatDayAndTime = formatDayAndTime;
  protected readonly isLost = isLost;

  protected readonly summary = computed(() =>
    this.workspace.observations().find(({ id }) => id === this.id()),
  );
  protected readonly unfinished = computed(() => {
    const summary = this.summary();
    return summary && isUnfinished(summary) ? this.workspace.record(this.id()) : undefined;
  });
  /** Undefined while it is first being read, and null if the device has no copy. */
  protected readonly narrative = toSignal(
    toObservable(computed(() => this.workspace.textOf(this.id()))).pipe(switchAll()),
  );

  /** Opening a Draft locks it, and the gate takes the app to Observer Mode. */
  protected async resume(): Promise<void> {
    if (this.summary()?.status !== 'Draft')
      await this.navigation.navigateForward(['/plan', this.id()]);
    else await this.autosave.track(this.workspace.change(this.id(), resume));
  }

  protected async delete(page: Page): Promise<void> {
    const confirmed = await this.confirmation.ask(() => (this.unfinished() ? DELETE : null));
    if (confirmed && (await this.autosave.track(this.workspace.delete(this.id()))))
      await page.goBack();
  }
}
