@let draft = record();
<app-page heading="Observer Mode" [hasBack]="false">
  <ion-button slot="end" fill="clear" (click)="cancel()">Cancel</ion-button>

  @if (picking()) {
    <h2 appTakesFocus>Choose a different observer</h2>
    <p class="notice" role="alert" [class.bad]="outOfTries()">
      @if (outOfTries()) {
        <strong>The surname did not match three times</strong>
      }
      The feedback is kept, for its author to sign.
    </p>
    <app-observer-picker [observers]="rotation()?.observers ?? []" [(chosen)]="replacement" />
  } @else if (draft) {
    @let controls = form.fields.controls;
    @let attempted = form.attempted();
    @let learner = workspace.user().displayName;
    <p appTakesFocus class="banner">
      Observer: <bdi>{{ draft.observerName }}</bdi> – feedback for <bdi>{{ learner }}</bdi>,
      {{ words.isolated(draft.encounterTypeName) }}
    </p>
    <app-roster-notice [record]="draft" />
    <p class="secondary">
      No grade. Type or use keyboard dictation. The learner and the programme office read it.
    </p>

    <app-text-field label="What went well" [control]="controls.wentWell" [attempted]="attempted" />
    <app-text-field
      label="What to improve"
      [control]="controls.toImprove"
      [attempted]="attempted"
    />

    @let shown = showsComments();
    <button class="group row" [attr.aria-expanded]="shown" (click)="showsComments.set(!shown)">
      <span class="row-text">Comments by domain (optional)</span>
    </button>
    @if (shown) {
      @for (domain of domains; track domain) {
        @let box = controls.domainComments.controls[domain];
        <app-text-field [label]="words.LABELS[domain]" [control]="box" [attempted]="attempted" />
      }
    }

    <label class="group row attestation" [appFieldFault]="form.tickFault()">
      <input
        type="checkbox"
        aria-describedby="tick-fault"
        [formControl]="controls.observerAttested"
      />
      I observed this encounter directly and gave verbal feedback
    </label>
    <p id="tick-fault" class="field-notes fault" role="alert">{{ form.tickFault() }}</p>

    <div class="field-label" aria-hidden="true">Your surname</div>
    <div class="spread">
      <p id="surname-hint" class="secondary">
        To confirm that you are <bdi>{{ draft.observerName }}</bdi>.
        {{ form.mismatches() && !form.missed() ? form.triesLeft() : '' }}
      </p>
      <ion-button class="not-me" fill="clear" (click)="openPicker()">
        Not {{ words.isolated(draft.observerName) }}?
      </ion-button>
    </div>
    <ion-input
      class="box"
      aria-label="Your surname"
      aria-describedby="surname-hint surname-fault"
      autocapitalize="words"
      autocomplete="off"
      enterkeyhint="done"
      [spellcheck]="false"
      [required]="true"
      [formControl]="form.surname"
      [appFieldFault]="form.surnameFault()"
      (keydown.enter)="closeKeyboard($event)"
    />
    <p id="surname-fault" class="field-notes fault" role="alert">{{ form.surnameFault() }}</p>

    <p class="footnote">{{ autosave.status() }}</p>
  }

  <ion-footer class="ion-no-border">
    @if (draft && picking()) {
      <ion-button expand="block" [disabled]="!replacement()" (click)="returnToForm(replacement())">
        Continue with this observer
      </ion-button>
      <ion-button fill="clear" (click)="returnToForm(null)">
        I am {{ words.isolated(draft.observerName) }}
      </ion-button>
    } @else {
      <ion-button expand="block" (click)="handBack()">Hand back to learner</ion-button>
    }
  </ion-footer>
</app-page>
