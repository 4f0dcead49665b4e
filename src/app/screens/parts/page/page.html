<header>
  @if (hasBack()) {
    <ion-button fill="clear" aria-label="Back" (click)="goBack()">
      <ion-icon aria-hidden="true" [icon]="icons.back" />
    </ion-button>
  }
  <hgroup>
    <h1 tabindex="-1">{{ heading() }}</h1>
    <p>{{ subheading() }}</p>
  </hgroup>
  <ng-content select="[tool]" />
  @if (refreshable()) {
    <!-- Pulling has no keyboard path, and this is it. -->
    <ion-button fill="clear" aria-label="Refresh" (click)="workspace.refresh()">
      <ion-icon aria-hidden="true" [icon]="icons.refresh" [class.busy]="workspace.refreshing()" />
    </ion-button>
  }
</header>
<div role="alert">
  @if (autosave?.failure(); as failure) {
    <p class="notice bad">
      <strong>Not saved: {{ failure.cause }}</strong> {{ failure.advice }}
    </p>
  }
</div>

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
<ng-content select="footer" />
