<ion-header class="ion-no-border">
  <ion-toolbar>
    @if (hasBack()) {
      <ion-button slot="start" class="back" fill="clear" aria-label="Back" (click)="back.go()">
        <ion-icon aria-hidden="true" [icon]="icons.back" />
      </ion-button>
    }
    <ion-title>
      <h1 tabindex="-1">{{ heading() }}</h1>
      <ng-content select="[subtitle]" />
    </ion-title>
    <ng-content select="[slot=end]" />
    @if (refreshable()) {
      <!-- Pulling has no keyboard path, and this is it. -->
      <ion-button slot="end" fill="clear" aria-label="Refresh" (click)="workspace.refresh()">
        <ion-icon aria-hidden="true" [icon]="icons.refresh" [class.busy]="workspace.refreshing()" />
      </ion-button>
    }
  </ion-toolbar>
  <div role="alert">
    @if (autosave?.failure(); as failure) {
      <p class="notice bad">
        <strong>Not saved: {{ failure.cause }}</strong> {{ failure.advice }}
      </p>
    }
  </div>
</ion-header>

<ion-content>
  @if (refreshable()) {
    @defer (on idle) {
      <app-pull-to-refresh />
    } @error {
      <!-- The bar's button still refreshes. -->
    }
    <app-device-notices />
  }
  <ng-content />
</ion-content>
<ng-content select="ion-footer" />
