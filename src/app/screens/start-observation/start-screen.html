<app-page-header heading="Start observation" (back)="stepBack()">
  <app-refresh-button />
  <app-save-failure below [autosave]="autosave" />
</app-page-header>

@let picked = rotation();
@let type = encounterType();
<ion-content>
  @defer (on idle) {
    <ion-refresher slot="fixed" appPullToRefresh><ion-refresher-content /></ion-refresher>
  }
  @if (!picked) {
    <p class="secondary">Step 1 of 3</p>
    <h2 appTakesFocus>Which rotation?</h2>
    <ul class="group">
      @for (rotation of rotations(); track rotation.id) {
        <li>
          <button type="button" class="row" (click)="rotationId.set(rotation.id)">
            <span class="row-text">
              {{ rotation.name }}
              <span class="secondary"> Until {{ formatDay(rotation.endDate) }} </span>
            </span>
          </button>
        </li>
      } @empty {
        <li class="centred">
          @if (rotations()) {
            No active rotations; contact the programme office
          } @else {
            Connect once to load your rotations
          }
        </li>
      }
    </ul>
  } @else if (!type) {
    <p class="secondary">Step 2 of 3 · {{ picked.name }}</p>
    <h2 appTakesFocus>Which encounter?</h2>
    <ul class="group">
      @for (type of picked.encounterTypes; track type.id) {
        <li>
          <button type="button" class="row" (click)="encounterTypeId.set(type.id)">
            <span class="row-text">
              {{ type.name }}
              <span class="secondary">{{ domains[type.domain] }}</span>
            </span>
          </button>
        </li>
      } @empty {
        <li class="centred">No encounter types on this rotation; contact the programme office</li>
      }
    </ul>
  } @else {
    <p class="secondary">Step 3 of 3 · {{ picked.name }} · {{ type.name }}</p>
    <h2 appTakesFocus>Who is observing?</h2>
    <app-observer-picker [observers]="picked.observers" [(chosen)]="observer" />
  }
</ion-content>

@if (type) {
  <ion-footer>
    <ion-button expand="block" [disabled]="!encounter()" (click)="handOver()">
      Hand device to observer
    </ion-button>
  </ion-footer>
}
