<app-page #page heading="Observation">
  @if (summary(); as one) {
    <!-- Focusable, so that a keyboard can scroll a page that has no controls. -->
    <article tabindex="0" aria-label="Observation">
      <div class="spread">
        <span class="secondary">{{ one.rotationName }}</span>
        <span class="tag" [class]="looks[one.status].tone">{{ looks[one.status].label }}</span>
      </div>
      <h2>{{ one.encounterTypeName }}</h2>
      <div class="facts">
        <p>
          Observer: <bdi>{{ one.observerName }}</bdi>
        </p>
        <p class="secondary">Observed {{ formatDayAndTime(one.createdAt) }}</p>
        @if (one.submittedAt; as sent) {
          <p class="secondary">Sent {{ formatDayAndTime(sent) }}</p>
        }
      </div>

      @if (unfinished()?.serverError; as reason) {
        <app-rejection-notice [reason]="reason" />
      } @else if (one.status === 'Queued') {
        <p class="notice waiting"><strong>Saved, will send when online</strong></p>
      }

      @if (one.status === 'Draft') {
        <p class="notice">
          A draft's text shows only in Observer Mode. Resume it, then hand the device to the
          observer.
        </p>
      } @else if (narrative(); as text) {
        <app-feedback-view [feedback]="text" />
        @if (text.actionPlan.trim() || text.planTargetDate) {
          <section class="note plan">
            <h3>Action plan</h3>
            <p class="written" [textContent]="text.actionPlan.trim()"></p>
            @if (text.planTargetDate; as day) {
              <p class="secondary">Target date: {{ formatDay(day) }}</p>
            }
          </section>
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

  @if (unfinished(); as record) {
    <footer>
      @if (!isLost(record)) {
        <ion-button expand="block" (click)="resume()">
          {{ record.status === 'Rejected' ? 'Edit action plan' : 'Resume' }}
        </ion-button>
      }
      <ion-button fill="clear" expand="block" class="bad" (click)="delete(page)">Delete</ion-button>
    </footer>
  }
</app-page>
