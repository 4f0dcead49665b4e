import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  signal,
} from '@angular/core';
import { ReactiveFormsModule } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonInput } from '@ionic/angular/ion-input';
import { NavController } from '@ionic/angular/nav-controller';
import { DOMAINS, Observer } from '../../../rules/roster';
import * as status from '../../../rules/status';
import { COMMENT_LIMIT, FEEDBACK_LIMIT } from '../../../rules/text-limits';
import { setPageIsDark } from '../../device/shell';
import { injectWorkspace } from '../../records/workspaces';
import { Autosave, UNSAVED_TEXT } from '../shared/autosave';
import { bindToRecord } from '../shared/bind-to-record';
import { Confirmation } from '../shared/confirmation';
import { FieldFault, injectFaultFocus } from '../shared/field-fault';
import { DOMAIN_LABELS } from '../shared/labels';
import { PageHeader } from '../shared/page-header';
import { SaveFailure } from '../shared/save-failure';
import { TextField } from '../shared/text-field';
import { AnotherObserver } from './another-observer';
import { FeedbackForm } from './feedback-form';

@Component({
  selector: 'app-observer-mode',
  imports: [
    AnotherObserver,
    FieldFault,
    IonButton,
    IonContent,
    IonInput,
    PageHeader,
    ReactiveFormsModule,
    SaveFailure,
    TextField,
  ],
  templateUrl: './observer-screen.html',
  styleUrl: './observer-screen.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ObserverScreen {
  private readonly id = inject(ActivatedRoute).snapshot.paramMap.get('id') ?? '';
  private readonly navigation = inject(NavController);
  private readonly confirmation = inject(Confirmation);
  private readonly focusFirstFault = injectFaultFocus();
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private handingBack = false;

  protected readonly workspace = injectWorkspace();
  protected readonly record = computed(() => this.workspace.store.get(this.id));
  protected readonly form = new FeedbackForm(this.record);
  protected readonly autosave = new Autosave();
  protected readonly commentsUnfolded = signal(false);
  protected readonly needsAnotherObserver = status.needsAnotherObserver;
  protected readonly domains = DOMAINS;
  protected readonly domainLabels = DOMAIN_LABELS;
  protected readonly limits = { feedback: FEEDBACK_LIMIT, comment: COMMENT_LIMIT };

  constructor() {
    setPageIsDark(true);
    inject(DestroyRef).onDestroy(() => setPageIsDark(false));

    bindToRecord(this.form.fields, this.id, this.autosave, () => this.save());
    this.commentsUnfolded.set(Object.keys(this.form.input().domainComments).length > 0);

    // The stored lock decides when to leave, whether this tab lifted it or another did.
    const exit = computed(() => {
      const record = this.record();
      if (record && status.isLocked(record)) return null;
      return record && status.awaitsPlan(record) ? `/plan/${record.id}` : '/home';
    });
    effect(() => {
      const address = exit();
      if (address) void this.navigation.navigateRoot(address, { replaceUrl: true });
    });
  }

  protected async handBack(): Promise<void> {
    if (this.handingBack) return;
    this.handingBack = true;
    await this.save(status.handBack(this.form.surname.value, new Date()));
    this.handingBack = false;
    this.form.showFaults();
    if (this.form.fields.controls.domainComments.invalid) this.commentsUnfolded.set(true);
    this.focusFirstFault();
  }

  protected async continueWith(observer: Observer): Promise<void> {
    this.form.clearAttestation();
    await this.save(status.replaceObserver(observer));
    this.page.querySelector('h1')?.focus();
  }

  protected async cancel(): Promise<void> {
    const confirmed = await this.confirmation.ask({
      header: 'Leave Observer Mode?',
      message: 'What you wrote stays as a draft, to finish later.',
      decline: 'Keep writing',
      accept: 'Leave',
    });
    if (!confirmed || (await this.save(status.cancelObserverMode))) return;
    const discard = await this.confirmation.ask(UNSAVED_TEXT);
    if (discard)
      await this.autosave.track(this.workspace.store.change(this.id, status.cancelObserverMode));
  }

  /** Each write carries all the text, so one that succeeds makes up for any that failed. */
  private save(...then: status.Change[]): Promise<boolean> {
    const write = status.writeFeedback(this.form.input());
    return this.autosave.track(this.workspace.store.change(this.id, write, ...then));
  }
}
