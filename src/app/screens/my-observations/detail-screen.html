<app-page heading="Observation">
  @if (summary(); as one) {
    <!-- Focusable, so that a keyboard can scroll a page that has no controls. -->
    <article tabindex="0" aria-label="Observation">
      <div class="spread">
        <bdi class="secondary">{{ one.rotationName }}</bdi>
        <span class="tag" [class]="one.status">{{ words.LABELS[one.status] }}</span>
      </div>
      <h2>
        <bdi>{{ one.encounterTypeName }}</bdi>
      </h2>
      <p class="facts">
        <span
          >Observer: <bdi>{{ one.observerName }}</bdi></span
        >
        <span class="secondary">Observed {{ words.formatDayAndTime(one.createdAt) }}</span>
        @if (one.submittedAt; as sent) {
          <span class="secondary">Sent {{ words.formatDayAndTime(sent) }}</span>
        }
      </p>

      @if (unfinished()?.serverError; as reason) {
        <p class="notice bad" role="alert">
          <strong>{{ reason }}</strong> {{ words.adviceOnRejection(reason) }}
        </p>
      } @else if (one.status === 'Queued') {
        <p class="notice waiting"><strong>Saved, will send when online</strong></p>
      }

      @if (draft(); as draft) {
        <app-roster-notice [record]="draft" />
        <p class="notice">
          A draft's text shows only in Observer Mode. Resume it, then hand the device over.
        </p>
      } @else if (narrative(); as text) {
        <app-feedback-view [feedback]="text" />
        @if (text.actionPlan.trim() || text.planTargetDate) {
          <section class="note" style="--tone: var(--accent)">
            <h3>Action plan</h3>
            <p class="written" [textContent]="text.actionPlan.trim()"></p>
            @if (text.planTargetDate; as day) {
              <p class="secondary">Target date: {{ words.formatDay(day) }}</p>
            }
          </section>
        }
      } @else if (narrative() === null) {
        @let trouble = workspace.trouble();
        <p class="notice" role="status">
          This feedback is with the school, not on this device.
          {{ trouble ? words.TROUBLES[trouble] + '. The app keeps trying.' : 'Loading it…' }}
        </p>
      }
    </article>
  } @else {
    <p class="centred">This observation is not on this device</p>
  }

  @if (unfinished(); as record) {
    <ion-footer class="ion-no-border">
      @if (!isLost(record)) {
        <ion-button expand="block" (click)="resume()">
          {{ record.status === 'Rejected' ? 'Edit action plan' : 'Resume' }}
        </ion-button>
      }
      <ion-button fill="clear" class="bad" (click)="delete()">Delete</ion-button>
    </ion-footer>
  }
</app-page>
