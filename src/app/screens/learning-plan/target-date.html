@let chosen = day();
<div class="group">
  <button
    #toggle
    type="button"
    class="row"
    [attr.aria-expanded]="unfolded()"
    (click)="unfolded.set(!unfolded())"
  >
    <span class="row-text">
      <span class="spread">
        Target date
        <span [class.secondary]="!chosen">{{ chosen ? formatDay(chosen) : 'Optional' }}</span>
      </span>
    </span>
  </button>
  @defer (when unfolded(); prefetch on idle) {
    @if (unfolded()) {
      <ion-datetime
        presentation="date"
        size="cover"
        [min]="earliest"
        [max]="latest"
        [value]="chosen"
        (ionChange)="pick($event.detail.value)"
      />
    }
  }
  @if (chosen) {
    <ion-button fill="clear" expand="full" (click)="clear()">Clear date</ion-button>
  }
</div>
