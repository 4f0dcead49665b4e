<app-page heading="My observations" refreshable>
  @if (workspace.observations().length > 0) {
    <div class="filters">
      <div>
        <label class="secondary" for="rotation-filter">Rotation</label>
        <select #rotation id="rotation-filter" (change)="rotationFilter.set(rotation.value)">
          <option value="">All rotations</option>
          @for (option of rotations(); track option.id) {
            <option [value]="option.id" [selected]="option.id === rotationFilter()">
              {{ option.label }}
            </option>
          }
        </select>
      </div>
      <div>
        <label class="secondary" for="status-filter">Status</label>
        <select #status id="status-filter" (change)="statusFilter.set(status.value)">
          <option value="">All statuses</option>
          @for (option of statuses; track option) {
            <option [value]="option" [selected]="option === statusFilter()">
              {{ looks[option].label }}
            </option>
          }
        </select>
      </div>
    </div>

    <ul class="group">
      @for (one of matches.shown(); track one.id) {
        <li>
          <button
            type="button"
            class="row"
            (click)="navigation.navigateForward(['/my-observations', one.id])"
          >
            <span
              class="initials"
              aria-hidden="true"
              [attr.data-initials]="initialsOf(one.observerName)"
            ></span>
            <span class="row-text">
              <strong>{{ one.encounterTypeName }}</strong>
              <span class="secondary"
                ><bdi>{{ one.observerName }}</bdi> · {{ one.rotationName }}</span
              >
              <span class="spread">
                <span class="secondary">{{ observed(one) }}</span>
                <span class="tag" [class]="looks[one.status].tone">{{
                  looks[one.status].label
                }}</span>
              </span>
            </span>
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
      {{ whyNotLoaded(workspace.trouble(), 'submitted observations') }}
    </p>
  }
</app-page>
