@let picked = rotation();
@let type = encounterType();
<app-page heading="Start observation" refreshable>
  @if (!picked) {
    <p class="secondary">Step 1 of 3</p>
    <h2 appTakesFocus>Which rotation?</h2>
    <ul class="group">
      @for (rotation of rotations(); track rotation.id) {
        <li>
          <button class="row" (click)="pickRotation(rotation.id)">
            <app-row-text [heading]="rotation.name" [detail]="words.formatSpan(rotation)" />
          </button>
        </li>
      } @empty {
        @let missing = words.whyNotLoaded(workspace.trouble(), 'rotations');
        <li class="centred">
          {{ rotations() ? 'No active rotations; contact the programme office' : missing }}
        </li>
      }
    </ul>
  } @else if (!type) {
    <p class="secondary">
      Step 2 of 3 · <bdi>{{ picked.name }}</bdi>
    </p>
    <h2 appTakesFocus>Which encounter?</h2>
    <ul class="group">
      @for (type of picked.encounterTypes; track type.id) {
        <li>
          <button class="row" (click)="pickEncounterType(type.id)">
            <app-row-text [heading]="type.name" [detail]="words.LABELS[type.domain]" />
          </button>
        </li>
      } @empty {
        <li class="centred">No encounter types on this rotation; contact the programme office</li>
      }
    </ul>
  } @else {
    <p class="secondary">Step 3 of 3 · {{ words.joined(picked.name, type.name) }}</p>
    <h2 appTakesFocus>Who is observing?</h2>
    <app-observer-picker [observers]="picked.observers" [(chosen)]="observer" />
  }

  @if (type) {
    <ion-footer class="ion-no-border">
      <ion-button expand="block" [disabled]="!encounter()" (click)="handOver()">
        Hand device to observer
      </ion-button>
    </ion-footer>
  }
</app-page>
