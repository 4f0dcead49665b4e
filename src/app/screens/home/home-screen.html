<app-page
  heading="Your progress"
  refreshable
  [subheading]="'Signed in as ' + workspace.user().displayName"
  [hasBack]="false"
>
  <app-unfinished-work />

  @for (section of sections(); track section.phase) {
    <h2 class="eyebrow">{{ section.title }}</h2>
    <ul class="rotations" [attr.aria-label]="section.title">
      @for (rotation of section.rotations; track rotation.id) {
        <li><app-rotation-card [rotation]="rotation" [phase]="section.phase" /></li>
      }
    </ul>
  } @empty {
    <p class="group centred" role="status">
      {{
        workspace.rotations()
          ? 'No rotations assigned; contact the programme office'
          : whyNotLoaded(workspace.trouble(), 'rotations')
      }}
    </p>
  }
  <div class="last">
    <p class="secondary">Check requirements on the school portal</p>
    <app-sign-out-button />
  </div>

  <footer>
    <ion-button
      expand="block"
      [disabled]="!sections().length"
      (click)="navigation.navigateForward('/start')"
    >
      Start observation
    </ion-button>
    <ion-button
      fill="clear"
      expand="block"
      (click)="navigation.navigateForward('/my-observations')"
    >
      My observations
    </ion-button>
  </footer>
</app-page>
