<app-page heading="My observations" refreshable>
  @if (workspace.observations().length > 0) {
    <div class="filters">
      <div class="spread secondary">
        <label for="rotation-filter">Rotation</label>
        {{ chosenDates() }}
      </div>
      <select #rotation id="rotation-filter" (change)="rotationFilter.set(rotation.value)">
        <option value="">All rotations</option>
        @for (one of rotations(); track one.id) {
          <option [value]="one.id" [selected]="one.id === rotationFilter()">{{ one.label }}</option>
        }
      </select>
      <label for="status-filter" class="secondary">Status</label>
      <select #status id="status-filter" (change)="statusFilter.set(status.value)">
        <option value="">All statuses</option>
        @for (one of statuses; track one) {
          <option [value]="one" [selected]="one === statusFilter()">{{ words.LABELS[one] }}</option>
        }
      </select>
    </div>

    <ul class="group">
      @for (one of matches.shown(); track one.id) {
        @let detail = words.joined(one.observerName, one.rotationName);
        <li>
          <button class="row" (click)="navigation.navigateForward(['/my-observations', one.id])">
            <app-row-text [heading]="one.encounterTypeName" [detail]="detail">
              <span class="spread">
                <span class="secondary">{{ observed(one) }}</span>
                <span class="tag" [class]="one.status">{{ words.LABELS[one.status] }}</span>
              </span>
            </app-row-text>
          </button>
        </li>
      } @empty {
        <li class="centred">No observations match these filters</li>
      }
    </ul>
    @if (matches.hiddenCount(); as hidden) {
      <ion-button fill="clear" expand="block" (click)="matches.showMore()">
        Show more ({{ hidden }} left)
      </ion-button>
    }
  } @else if (workspace.historyIsLoaded()) {
    <div class="centred">
      <h2>No observations yet</h2>
      <p class="secondary">Start one when a clinician agrees to watch you with a patient.</p>
    </div>
  }
  @if (!workspace.historyIsLoaded()) {
    <p class="notice" role="status">
      {{ words.whyNotLoaded(workspace.trouble(), 'submitted observations') }}
    </p>
  }
</app-page>
