<app-page-header heading="Your progress" [hasBack]="false">
  <app-refresh-button />
</app-page-header>

<ion-content>
  @defer (on idle) {
    <ion-refresher slot="fixed" appPullToRefresh><ion-refresher-content /></ion-refresher>
  }
  <div class="group row account">
    <p class="row-text">
      <span class="secondary">Signed in as</span>
      <strong>{{ workspace.user.displayName }}</strong>
    </p>
    <app-sign-out-button />
  </div>

  <app-device-notices />
  <div role="status">
    @if (rejectedCount(); as count) {
      <p class="notice bad">
        <strong>{{ counted(count, 'observation') }} rejected</strong>
        See why in My observations.
      </p>
    }
  </div>

  @if (rows(); as rows) {
    @if (rows.length > 0) {
      <ul class="group">
        @for (row of rows; track row.rotation.id) {
          <li>
            <app-rotation-row
              [rotation]="row.rotation"
              [progress]="row.progress"
              [countIsKnown]="workspace.history.value() !== null"
            />
          </li>
        }
      </ul>
    } @else {
      <p class="group centred">No rotations assigned; contact the programme office</p>
    }
  } @else {
    <p class="group centred" role="status">
      {{
        workspace.refreshing() ? 'Loading your rotations…' : 'Connect once to load your rotations'
      }}
    </p>
  }
  <p class="secondary">Check requirements on the school portal</p>
</ion-content>

<ion-footer>
  <ion-button
    expand="block"
    [disabled]="!rows()?.length"
    (click)="navigation.navigateForward('/start')"
  >
    Start observation
  </ion-button>
  <ion-button fill="clear" expand="block" (click)="navigation.navigateForward('/my-observations')">
    My observations
  </ion-button>
</ion-footer>
