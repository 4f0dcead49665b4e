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
  @if (unfolded()) {
    <!-- With "multiple", the month wheel only turns the page. Otherwise it picks a day too. -->
    <ion-datetime
      presentation="date"
      size="cover"
      locale="en-GB-u-ca-gregory"
      [multiple]="true"
      [min]="earliest"
      [max]="latest"
      [value]="selection()"
      (ionChange)="pick($event.detail.value)"
    />
  }
  @if (chosen) {
    <ion-button fill="clear" expand="full" (click)="clear()">Clear date</ion-button>
  }
</div>
