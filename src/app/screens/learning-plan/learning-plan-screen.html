@let current = record();
@let editing = current && awaitsPlan(current);
<app-page heading="Learning plan" [hasBack]="editing !== false">
  @if (!current) {
    <p class="centred">This observation has been deleted</p>
  } @else if (editing) {
    @if (current.serverError; as reason) {
      <p appTakesFocus class="notice bad" role="alert">
        <strong>{{ reason }}</strong> {{ words.adviceOnRejection(reason) }}
      </p>
    }
    <p class="secondary">{{ words.joined(current.rotationName, current.encounterTypeName) }}</p>
    <h2>
      Feedback from <bdi>{{ current.observerName }}</bdi>
    </h2>
    <app-feedback-view [feedback]="current" />

    @let controls = form.controls;
    <app-text-field label="Action plan" [control]="controls.actionPlan" [attempted]="attempted()" />
    <app-target-date [control]="controls.planTargetDate" />
    <ion-button expand="block" (click)="submit()">Submit</ion-button>
    <p class="footnote">{{ autosave.status() }}</p>
  } @else {
    <app-submit-confirmation [record]="current" />
  }
</app-page>
