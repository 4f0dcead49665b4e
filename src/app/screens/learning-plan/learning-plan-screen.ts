import { Component, computed, inject, input, OnInit, signal } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { awaitsPlan, leavePlan, PLAN_LIMIT, resume, writePlan } from '../../../rules';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave } from '../parts/forms/autosave';
import { injectFaultFocus } from '../parts/forms/field-fault';
import { textControl, TextField } from '../parts/forms/text-field';
import { FeedbackView } from '../parts/observation/feedback-view';
import { Page } from '../parts/page/page';
import { TakesFocus } from '../parts/page/takes-focus';
import * as words from '../parts/words';
import { SubmitConfirmation } from './submit-confirmation';
import { TargetDate } from './target-date';

@Component({
  selector: 'app-learning-plan',
  imports: [FeedbackView, IonButton, Page, SubmitConfirmation, TakesFocus, TargetDate, TextField],
  providers: [Autosave],
  templateUrl: './learning-plan-screen.html',
})
export class LearningPlanScreen implements OnInit {
  private readonly workspace = injectWorkspace();
  private readonly focusFirstFault = injectFaultFocus();

  readonly id = input.required<string>();

  protected readonly record = computed(() => this.workspace.record(this.id()));
  protected readonly awaitsPlan = awaitsPlan;
  protected readonly words = words;
  protected readonly autosave = inject(Autosave);
  protected readonly attempted = signal(false);
  protected readonly form = new FormGroup({
    actionPlan: textControl(PLAN_LIMIT),
    planTargetDate: new FormControl<string | null>(null),
  });

  ngOnInit(): void {
    this.autosave.bind(this.form, this.id(), () => [resume, writePlan(this.form.getRawValue())]);
  }

  /** The route asks this before every way out. */
  leave(): Promise<boolean> {
    return this.autosave.saveAndClose(leavePlan);
  }

  protected async submit(): Promise<void> {
    this.attempted.set(true);
    if (this.form.invalid) return this.focusFirstFault();
    await this.autosave.track(this.workspace.submit(this.id(), this.form.getRawValue()));
  }
}
