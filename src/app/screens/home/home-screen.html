<app-page heading="Your progress" refreshable [hasBack]="false">
  <p subtitle>
    Signed in as <bdi>{{ workspace.user().displayName }}</bdi>
  </p>
  <app-unfinished-work (opened)="open($event)" />

  @for (section of sections(); track section.phase) {
    <h2 class="eyebrow">{{ section.title }}</h2>
    <ul [attr.aria-label]="section.title">
      @for (rotation of section.rotations; track rotation.id) {
        <li><app-rotation-card [rotation]="rotation" [phase]="section.phase" /></li>
      }
    </ul>
  } @empty {
    @let missing = whyNotLoaded(workspace.trouble(), 'rotations');
    <p class="group centred" role="status">
      {{ workspace.rotations() ? 'No rotations assigned; contact the programme office' : missing }}
    </p>
  }
  <p class="footnote">Check requirements on the school portal</p>
  <app-sign-out-button />

  <ion-footer class="ion-no-border">
    <ion-button expand="block" [disabled]="!sections().length" (click)="open('/start')">
      Start observation
    </ion-button>
    <ion-button fill="clear" (click)="open('/my-observations')">My observations</ion-button>
  </ion-footer>
</app-page>
