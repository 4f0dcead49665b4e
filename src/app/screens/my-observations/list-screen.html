<app-page-header heading="My observations" (back)="navigation.navigateBack('/home')">
  <app-refresh-button />
</app-page-header>

<ion-content>
  @defer (on idle) {
    <ion-refresher slot="fixed" appPullToRefresh><ion-refresher-content /></ion-refresher>
  }
  <app-device-notices />

  @if (workspace.observations().length > 0) {
    <div class="filters">
      <div>
        <label class="secondary" for="rotation-filter">Rotation</label>
        <select #rotation id="rotation-filter" (change)="rotationFilter.set(rotation.value)">
          <option value="">All rotations</option>
          @for (option of rotations(); track option.id) {
            <option [value]="option.id">{{ option.name }}</option>
          }
        </select>
      </div>
      <div>
        <label class="secondary" for="status-filter">Status</label>
        <select #status id="status-filter" (change)="statusFilter.set(status.value)">
          <option value="">All statuses</option>
          @for (option of statuses; track option) {
            <option [value]="option">{{ looks[option].label }}</option>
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
            <span class="row-text">
              <strong>{{ one.encounterTypeName }}</strong>
              <span class="secondary">{{ one.observerName }} · {{ one.rotationName }}</span>
              <span class="spread">
                <span class="secondary">{{ formatDay(lastMoved(one)) }}</span>
                <app-status-tag [status]="one.status" />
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
  } @else if (workspace.history.value()) {
    <div class="centred">
      <h2>No observations yet</h2>
      <p class="secondary">Start one when a clinician agrees to watch you with a patient.</p>
    </div>
  }
  @if (!workspace.history.value()) {
    <p class="notice" role="status">
      {{ workspace.refreshing() ? 'Loading' : 'Connect to load' }} your submitted observations
    </p>
  }
</ion-content>
