import { Component, computed, inject, input, OnDestroy, OnInit, signal } from '@angular/core';
import { ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonFooter } from '@ionic/angular/ion-footer';
import { IonInput } from '@ionic/angular/ion-input';
import * as rules from '../../../rules';
import { setPageIsDark } from '../../device/shell';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave } from '../parts/forms/autosave';
import { FieldFault, injectFaultFocus } from '../parts/forms/field-fault';
import { TextField } from '../parts/forms/text-field';
import { ObserverPicker } from '../parts/observation/observer-picker';
import { RosterNotice } from '../parts/observation/roster-notice';
import { Confirmation } from '../parts/page/confirmation';
import { Page } from '../parts/page/page';
import { TakesFocus } from '../parts/page/takes-focus';
import * as words from '../parts/words';
import { FeedbackForm } from './feedback-form';

@Component({
  selector: 'app-observer-mode',
  imports: [
    FieldFault,
    IonButton,
    IonFooter,
    IonInput,
    ObserverPicker,
    Page,
    ReactiveFormsModule,
    RosterNotice,
    TakesFocus,
    TextField,
  ],
  providers: [Autosave],
  templateUrl: './observer-screen.html',
  styleUrl: './observer-screen.css',
})
export class ObserverScreen implements OnInit, OnDestroy {
  private readonly confirmation = inject(Confirmation);
  private readonly focusFirstFault = injectFaultFocus();
  private handingBack = false;

  readonly id = input.required<string>();

  protected readonly workspace = injectWorkspace();
  protected readonly autosave = inject(Autosave);
  protected readonly record = computed(() => this.workspace.record(this.id()));
  protected readonly form = new FeedbackForm(this.record);
  protected readonly showsComments = signal(false);
  protected readonly domains = rules.DOMAINS;
  protected readonly words = words;

  private readonly askedForPicker = signal(false);
  protected readonly outOfTries = computed(() => {
    const record = this.record();
    return record !== undefined && rules.needsAnotherObserver(record);
  });
  protected readonly picking = computed(() => this.askedForPicker() || this.outOfTries());
  protected readonly replacement = signal<rules.Observer | null>(null);
  protected readonly rotation = computed(() =>
    this.workspace.rotations()?.find(({ id }) => id === this.record()?.rotationId),
  );

  ngOnInit(): void {
    setPageIsDark(true);
    this.autosave.bind(this.form.fields, this.id(), () => [rules.writeFeedback(this.form.input())]);
    this.showsComments.set(Object.keys(this.form.input().domainComments).length > 0);
  }

  ngOnDestroy(): void {
    setPageIsDark(false);
  }

  protected async handBack(): Promise<void> {
    if (this.handingBack) return;
    this.handingBack = true;
    const { surname, missed, mismatches, attempted, fields } = this.form;
    const mismatchesBefore = mismatches();
    await this.autosave.save(rules.handBack(surname.value, new Date()));
    this.handingBack = false;
    if (mismatches() > mismatchesBefore) missed.set(true);
    attempted.set(true);
    if (fields.controls.domainComments.invalid) this.showsComments.set(true);
    this.focusFirstFault();
  }

  /** An input method also uses Enter, to confirm a character. */
  protected closeKeyboard(event: Event): void {
    if (!(event as KeyboardEvent).isComposing) (event.target as HTMLElement).blur();
  }

  protected openPicker(): void {
    this.form.clearAttestation();
    this.askedForPicker.set(true);
  }

  /** Without a replacement, it is the named observer who goes on. */
  protected async returnToForm(replacement: rules.Observer | null): Promise<void> {
    this.form.clearAttestation();
    const change = replacement ? rules.replaceObserver(replacement) : rules.tryAfresh;
    await this.autosave.save(change);
    this.replacement.set(null);
    this.askedForPicker.set(false);
  }

  protected async cancel(): Promise<void> {
    const learner = words.isolated(this.workspace.user().displayName);
    const confirmed = await this.confirmation.ask(() => ({
      header: 'Leave Observer Mode?',
      message: `What you wrote stays as a draft, to finish later. Hand the device back to ${learner}.`,
      decline: 'Keep writing',
      accept: 'Leave',
    }));
    if (confirmed) await this.autosave.saveAndClose(rules.cancelObserverMode);
  }
}
