@let own = progress();
<div class="spread">
  <h2>{{ rotation().name }}</h2>
  @if (showsCount()) {
    <strong class="count">{{ own.completed }} / {{ own.required }}</strong>
  }
</div>
@if (showsCount()) {
  <ion-progress-bar
    [class.good]="own.complete"
    [value]="filled()"
    [attr.aria-label]="rotation().name + ' progress'"
  />
} @else if (own.required === 0) {
  <p>No observations required</p>
} @else {
  <p>Count not loaded yet</p>
}
<div class="spread">
  <span class="secondary">{{ kind() }}</span>
  @if (own.waiting > 0) {
    <span class="tag waiting">{{ own.waiting }} waiting to send</span>
  }
  @if (showsCount() && own.complete) {
    <span class="tag good">Complete</span>
  }
</div>
