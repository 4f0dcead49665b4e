<app-page-header heading="Observation" (back)="goBack()">
  <app-save-failure below [autosave]="autosave" />
</app-page-header>

@let one = summary();
<ion-content>
  @if (one) {
    <!-- Focusable, so that a keyboard can scroll a page that has no controls. -->
    <article tabindex="0" aria-label="Observation">
      <header>
        <app-status-tag [status]="one.status" />
        <h2>{{ one.encounterTypeName }}</h2>
        <p class="secondary">{{ one.rotationName }} · {{ formatDay(lastMoved(one)) }}</p>
        <p>Observer: {{ one.observerName }}</p>
      </header>

      @if (one.status === 'Rejected') {
        <app-rejection-notice [reason]="record()?.serverError ?? ''" />
      } @else if (one.status === 'Queued') {
        <p class="notice waiting"><strong>Saved, will send when online</strong></p>
      }

      @if (one.status === 'Draft') {
        <p class="notice">
          A draft's text shows only in Observer Mode. Resume it, then hand the device to the
          observer.
        </p>
      } @else if (narrative(); as text) {
        <h3>Feedback</h3>
        <app-feedback-view [feedback]="text" />
        @if (text.actionPlan.trim() || text.planTargetDate) {
          <h3>Action plan</h3>
          <div class="group row row-text">
            <p class="written" dir="auto" [textContent]="text.actionPlan.trim()"></p>
            @if (text.planTargetDate; as day) {
              <p class="secondary">Target date: {{ formatDay(day) }}</p>
            }
          </div>
        }
      } @else if (narrative() === null) {
        <p class="notice">
          This feedback is with the school, not on this device. Connect to read it.
        </p>
      }
    </article>
  } @else {
    <p class="centred">This observation is not on this device</p>
  }
</ion-content>

@if (one && isUnfinished(one)) {
  <ion-footer>
    @if (one.status === 'Draft') {
      <ion-button expand="block" (click)="resumeDraft()">Resume</ion-button>
    } @else {
      <ion-button expand="block" (click)="resumePlan()">
        {{ one.status === 'Rejected' ? 'Edit action plan' : 'Resume' }}
      </ion-button>
    }
    <ion-button fill="clear" expand="block" class="destructive" (click)="delete()"
      >Delete</ion-button
    >
  </ion-footer>
}
