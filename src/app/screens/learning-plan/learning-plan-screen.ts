import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { NavController } from '@ionic/angular/nav-controller';
import { awaitsPlan, leavePlan, resume, writePlan } from '../../../rules/status';
import { PLAN_LIMIT } from '../../../rules/text-limits';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave, UNSAVED_TEXT } from '../shared/autosave';
import { bindToRecord } from '../shared/bind-to-record';
import { Confirmation } from '../shared/confirmation';
import { FeedbackView } from '../shared/feedback-view';
import { injectFaultFocus } from '../shared/field-fault';
import { PageHeader } from '../shared/page-header';
import { RejectionNotice } from '../shared/rejection-notice';
import { SaveFailure } from '../shared/save-failure';
import { TakesFocus } from '../shared/takes-focus';
import { textControl, TextField } from '../shared/text-field';
import { SubmitConfirmation } from './submit-confirmation';
import { TargetDate } from './target-date';

@Component({
  selector: 'app-learning-plan',
  imports: [
    FeedbackView,
    IonButton,
    IonContent,
    PageHeader,
    RejectionNotice,
    SaveFailure,
    SubmitConfirmation,
    TakesFocus,
    TargetDate,
    TextField,
  ],
  templateUrl: './learning-plan-screen.html',
  styles: `
    h2 {
      margin: 4px 0 12px;
    }
    app-text-field {
      margin-top: 24px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LearningPlanScreen {
  private readonly id = inject(ActivatedRoute).snapshot.paramMap.get('id') ?? '';
  private readonly workspace = injectWorkspace();
  private readonly store = this.workspace.store;
  private readonly navigation = inject(NavController);
  private readonly confirmation = inject(Confirmation);
  private readonly focusFirstFault = injectFaultFocus();

  protected readonly record = computed(() => this.store.get(this.id));
  protected readonly awaitsPlan = awaitsPlan;
  protected readonly limit = PLAN_LIMIT;
  protected readonly autosave = new Autosave();
  protected readonly attempted = signal(false);
  protected readonly form = new FormGroup({
    actionPlan: textControl(PLAN_LIMIT),
    planTargetDate: new FormControl<string | null>(null),
  });

  constructor() {
    bindToRecord(this.form, this.id, this.autosave, () =>
      this.autosave.track(this.store.change(this.id, resume, writePlan(this.form.getRawValue()))),
    );
  }

  /** The route asks this before every way out. */
  async leave(): Promise<boolean> {
    const write = this.store.change(this.id, writePlan(this.form.getRawValue()), leavePlan);
    return (await this.autosave.track(write)) || this.confirmation.ask(UNSAVED_TEXT);
  }

  protected async submit(): Promise<void> {
    this.attempted.set(true);
    if (this.form.valid) {
      await this.autosave.track(this.workspace.submit(this.id, this.form.getRawValue()));
    } else {
      this.focusFirstFault();
    }
  }

  protected async goBack(): Promise<void> {
    if (!(await this.navigation.pop())) await this.goHome();
  }

  protected async goHome(): Promise<void> {
    await this.navigation.navigateRoot('/home', { replaceUrl: true });
  }
}
