@let current = record();
@let editing = current && awaitsPlan(current);
<app-page heading="Learning plan" [hasBack]="editing !== false">
  @if (!current) {
    <p class="centred">This observation has been deleted</p>
  } @else if (editing) {
    @if (current.serverError; as reason) {
      <app-rejection-notice appTakesFocus [reason]="reason" />
    }
    <p class="secondary">{{ current.rotationName }} · {{ current.encounterTypeName }}</p>
    <h2>Feedback from {{ current.observerName }}</h2>
    <app-feedback-view [feedback]="current" />

    <app-text-field
      label="Action plan"
      [control]="form.controls.actionPlan"
      [limit]="limit"
      [attempted]="attempted()"
    />
    <app-target-date
      [day]="form.controls.planTargetDate.value"
      (dayChange)="form.controls.planTargetDate.setValue($event)"
    />
    <ion-button expand="block" (click)="submit()">Submit</ion-button>
    <p class="secondary saved">{{ autosave.status() }}</p>
  } @else {
    <app-submit-confirmation [record]="current" />
  }
</app-page>
