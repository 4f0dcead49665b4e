@if (observers().length === 0) {
  <p class="notice">No observer to choose on this rotation; contact the programme office</p>
} @else {
  <ion-searchbar
    class="search"
    placeholder="Search by name"
    enterkeyhint="search"
    (ionFocus)="search()"
    (ionInput)="narrow($event.detail.value ?? '')"
  />
  @if (matches.shown().length === 0) {
    <p class="notice" role="status">
      No observer matches. If someone is missing, contact the programme office.
    </p>
  } @else {
    <div class="group" role="radiogroup" aria-label="Observer">
      @for (observer of matches.shown(); track observer.id) {
        @let role = words.LABELS[observer.role] + (recent().includes(observer) ? ' · Recent' : '');
        <label class="row">
          <app-row-text [heading]="observer.fullName" [detail]="role" />
          <input
            type="radio"
            name="observer"
            [checked]="observer.id === chosen()?.id"
            (change)="chosen.set(observer)"
          />
        </label>
      }
    </div>
  }
  @if (matches.hiddenCount(); as hidden) {
    <ion-button fill="clear" expand="block" (click)="matches.showMore()">
      Show more ({{ hidden }} left)
    </ion-button>
  }
}
