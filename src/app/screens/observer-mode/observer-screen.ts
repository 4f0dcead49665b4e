import {
  Component,
  computed,
  DestroyRef,
  ElementRef,
  inject,
  input,
  OnInit,
  signal,
} from '@angular/core';
import { ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { DOMAINS, Observer } from '../../../rules/roster';
import * as status from '../../../rules/status';
import { COMMENT_LIMIT, FEEDBACK_LIMIT } from '../../../rules/text-limits';
import { setPageIsDark } from '../../device/shell';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave } from '../parts/forms/autosave';
import { FieldFault, injectFaultFocus } from '../parts/forms/field-fault';
import { TextField } from '../parts/forms/text-field';
import { DOMAIN_LABELS } from '../parts/observation/labels';
import { ObserverPicker } from '../parts/observation/observer-picker';
import { Confirmation } from '../parts/page/confirmation';
import { Page } from '../parts/page/page';
import { TakesFocus } from '../parts/page/takes-focus';
import { FeedbackForm } from './feedback-form';

@Component({
  selector: 'app-observer-mode',
  imports: [
    FieldFault,
    IonButton,
    IonInput,
    ObserverPicker,
    Page,
    ReactiveFormsModule,
    TakesFocus,
    TextField,
  ],
  providers: [Autosave],
  templateUrl: './observer-screen.html',
  styleUrl: './observer-screen.css',
})
export class ObserverScreen implements OnInit {
  private readonly confirmation = inject(Confirmation);
  private readonly focusFirstFault = injectFaultFocus();
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private handingBack = false;

  readonly id = input.required<string>();

  protected readonly workspace = injectWorkspace();
  protected readonly autosave = inject(Autosave);
  protected readonly record = computed(() => this.workspace.record(this.id()));
  protected readonly form = new FeedbackForm(this.record);
  protected readonly commentsUnfolded = signal(false);
  protected readonly needsAnotherObserver = status.needsAnotherObserver;
  protected readonly domains = DOMAINS;
  protected readonly domainLabels = DOMAIN_LABELS;
  protected readonly limits = { feedback: FEEDBACK_LIMIT, comment: COMMENT_LIMIT };

  protected readonly replacement = signal<Observer | null>(null);
  protected readonly otherObservers = computed(() => {
    const { rotationId, observerId } = this.record() ?? {};
    const rotation = this.workspace.rotations()?.find(({ id }) => id === rotationId);
    return rotation?.observers.filter(({ id }) => id !== observerId) ?? [];
  });

  constructor() {
    setPageIsDark(true);
    inject(DestroyRef).onDestroy(() => setPageIsDark(false));
  }

  ngOnInit(): void {
    this.autosave.bind(this.form.fields, this.id(), () => [
      status.writeFeedback(this.form.input()),
    ]);
    this.commentsUnfolded.set(Object.keys(this.form.input().domainComments).length > 0);
  }

  protected async handBack(): Promise<void> {
    if (this.handingBack) return;
    this.handingBack = true;
    const { surname, missed, mismatches, attempted, fields } = this.form;
    const mismatchesBefore = mismatches();
    await this.autosave.save(status.handBack(surname.value, new Date(), !missed()));
    this.handingBack = false;
    if (mismatches() > mismatchesBefore) missed.set(true);
    attempted.set(true);
    if (fields.controls.domainComments.invalid) this.commentsUnfolded.set(true);
    this.focusFirstFault();
  }

  /** An input method also uses Enter, to confirm a character. */
  protected closeKeyboard(event: Event): void {
    if (!(event as KeyboardEvent).isComposing) (event.target as HTMLElement).blur();
  }

  protected async continueWith(observer: Observer): Promise<void> {
    this.form.clearAttestation();
    this.replacement.set(null);
    await this.autosave.save(status.replaceObserver(observer));
    this.page.querySelector('h1')?.focus();
  }

  protected async cancel(): Promise<void> {
    const confirmed = await this.confirmation.ask(() => ({
      header: 'Leave Observer Mode?',
      message: `What you wrote stays as a draft, to finish later. Hand the device back to ${this.workspace.user().displayName}.`,
      decline: 'Keep writing',
      accept: 'Leave',
    }));
    if (confirmed) await this.autosave.saveAndClose(status.cancelObserverMode);
  }
}
