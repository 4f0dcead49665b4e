<app-page-header heading="Observer Mode" [hasBack]="false">
  <ion-button fill="clear" (click)="cancel()">Cancel</ion-button>
  <app-save-failure below [autosave]="autosave" />
</app-page-header>

@let draft = record();
@if (draft && needsAnotherObserver(draft)) {
  <app-another-observer [record]="draft" (picked)="continueWith($event)" />
} @else if (draft) {
  <ion-content>
    @let controls = form.fields.controls;
    <p class="banner">
      Observer: <strong>{{ draft.observerName }}</strong> – feedback for
      <strong>{{ workspace.user.displayName }}</strong>, {{ draft.encounterTypeName }}
    </p>

    <app-text-field
      label="What went well"
      [control]="controls.wentWell"
      [limit]="limits.feedback"
      [attempted]="form.attempted()"
    />
    <app-text-field
      label="What to improve"
      [control]="controls.toImprove"
      [limit]="limits.feedback"
      [attempted]="form.attempted()"
    />

    <button
      type="button"
      class="group row"
      [attr.aria-expanded]="commentsUnfolded()"
      (click)="commentsUnfolded.set(!commentsUnfolded())"
    >
      <span class="row-text">Comments by domain (optional)</span>
    </button>
    @if (commentsUnfolded()) {
      @for (domain of domains; track domain) {
        <app-text-field
          [label]="domainLabels[domain]"
          [control]="controls.domainComments.controls[domain]"
          [limit]="limits.comment"
          [attempted]="form.attempted()"
        />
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

    <div class="field-label surname" aria-hidden="true">Your surname</div>
    <ion-input
      class="box"
      aria-label="Your surname"
      aria-describedby="surname-fault"
      autocapitalize="words"
      autocomplete="off"
      enterkeyhint="done"
      [spellcheck]="false"
      [required]="true"
      [formControl]="form.surname"
      [appFieldFault]="form.surnameFault()"
      (ionInput)="form.surnameFault.set(null)"
      (keydown.enter)="handBack()"
    />
    <p id="surname-fault" class="field-notes fault" role="alert">{{ form.surnameFault() }}</p>

    <div class="actions">
      <ion-button expand="block" (click)="handBack()">Hand back to learner</ion-button>
      <p class="secondary saved">
        {{ autosave.state() === 'saved' ? 'Saved on this device' : '' }}
      </p>
    </div>
  </ion-content>
}
