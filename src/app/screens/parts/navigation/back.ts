import { inject, Injectable } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { StackedLocation } from './stacked-location';

/** The browser's Back, for the bar's button and for Android's. */
@Injectable({ providedIn: 'root' })
export class Back {
  private readonly location = inject(StackedLocation);
  private readonly navigation = inject(NavController);

  go(): void {
    if (this.location.beneath().length > 0) this.navigation.back();
    // The app was opened on this screen.
    else void this.navigation.navigateBack('/home', { replaceUrl: true });
  }
}
