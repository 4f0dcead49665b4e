@let own = progress();
<div class="spread">
  <h3>
    <bdi>{{ rotation().name }}</bdi>
  </h3>
  @if (showsCount()) {
    <strong class="count">{{ own.completed }} / {{ own.required }}</strong>
  } @else if (historyIsLoaded()) {
    <strong>{{ own.completed }} submitted</strong>
  }
</div>
@let end = 'Ends ' + words.formatDay(rotation().endDate);
@let dates = phase() === 'current' ? end : words.formatSpan(rotation());
<p class="secondary">{{ rotation().isCore ? 'Core rotation' : 'Elective' }} · {{ dates }}</p>
@if (showsCount()) {
  @let filled = own.complete ? 1 : own.completed / own.required;
  <div
    role="progressbar"
    aria-valuemax="1"
    [attr.aria-valuenow]="filled"
    [attr.aria-label]="rotation().name + ' progress'"
    [style.--filled]="filled"
    [style.--steps]="own.required > 12 ? 1 : own.required"
  ></div>
}
<div class="spread">
  <span class="standing" [class]="standing().tone">{{ standing().text }}</span>
  @if (surprise(); as surprise) {
    <span class="tag">{{ surprise }}</span>
  }
  @if (own.waiting > 0) {
    <span class="tag waiting">{{ own.waiting }} waiting to send</span>
  }
</div>
