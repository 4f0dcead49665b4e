import { inject } from '@angular/core';
import { NavigationError, Router, Routes } from '@angular/router';
import { from, Observable, timeout } from 'rxjs';
import { Confirmation } from './parts/page/confirmation';

/** Every screen after Home. They are one script, which a first visit may not have got yet. */
export function loadLaterScreens(): Observable<Routes> {
  const routes = import('./observation.routes').then((file) => file.observationRoutes);
  return from(routes).pipe(timeout(15_000));
}

export async function offerToLoadAgain({ url }: NavigationError): Promise<void> {
  const router = inject(Router);
  const again = await inject(Confirmation).ask(() => ({
    header: 'This screen could not load',
    message: 'Check your connection. Your work is kept on this device.',
    decline: 'Back to Home',
    accept: 'Try again',
    acceptIsHarmless: true,
  }));
  // Some browsers never fetch a failed script twice for one page.
  if (again && navigator.onLine) location.assign(url);
  else await router.navigateByUrl(again ? url : '/home');
}
