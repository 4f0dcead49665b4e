import { Component, computed, inject, input } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { IonFooter } from '@ionic/angular/ion-footer';
import { NavController } from '@ionic/angular/nav-controller';
import { switchAll } from 'rxjs';
import { isLost, isUnfinished, resume } from '../../../rules';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave } from '../parts/forms/autosave';
import { FeedbackView } from '../parts/observation/feedback-view';
import { Confirmation } from '../parts/page/confirmation';
import { Page } from '../parts/page/page';
import * as words from '../parts/words';

const DELETE = {
  header: 'Delete this observation?',
  message: 'It is only on this device. Any feedback in it will be gone for good.',
  decline: 'Keep',
  accept: 'Delete',
};

@Component({
  selector: 'app-observation-detail',
  imports: [FeedbackView, IonButton, IonFooter, Page],
  providers: [Autosave],
  templateUrl: './detail-screen.html',
})
export class DetailScreen {
  private readonly workspace = injectWorkspace();
  private readonly navigation = inject(NavController);
  private readonly confirmation = inject(Confirmation);
  private readonly autosave = inject(Autosave);

  readonly id = input.required<string>();

  protected readonly words = words;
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

  protected async resume(): Promise<void> {
    // Opening a Draft locks it, and the gate takes the app to Observer Mode.
    const isDraft = this.summary()?.status === 'Draft';
    if (isDraft) await this.autosave.track(this.workspace.change(this.id(), resume));
    else await this.navigation.navigateForward(['/plan', this.id()]);
  }

  protected async delete(page: Page): Promise<void> {
    if (!(await this.confirmation.ask(() => (this.unfinished() ? DELETE : null)))) return;
    if (await this.autosave.track(this.workspace.delete(this.id()))) await page.goBack();
  }
}
