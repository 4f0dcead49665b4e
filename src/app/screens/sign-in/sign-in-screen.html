<main>
  <div class="centred">
    <img src="icon.svg" alt="" width="88" height="88" />
    <h1>Clinical Feedback</h1>
    <p class="secondary">
      Ask a clinician to watch you with a patient, hand them your phone, and keep what they say.
    </p>
  </div>
  <div class="action">
    <div role="alert">
      @if (failure(); as words) {
        <p class="notice bad">
          <strong>{{ words }}</strong>
        </p>
      }
      @if (sessionEnded()) {
        <p class="notice"><strong>Sign in again</strong> Your work is kept on this device.</p>
      }
    </div>
    <!-- Work that waits in this tab would not follow to the Home Screen. -->
    @if (inIosTab && !sessionEnded()) {
      <p class="notice waiting">
        First add this app to your Home Screen: tap Share, then Add to Home Screen.
      </p>
    }
    <ion-button expand="block" (click)="start()">
      {{ busy() ? 'Signing in…' : 'Sign in with school account' }}
    </ion-button>
  </div>
</main>
