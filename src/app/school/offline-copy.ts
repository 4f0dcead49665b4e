import { isDevMode } from '@angular/core';
import { firstValueFrom, fromEvent } from 'rxjs';
import { screenPainted } from '../device/screen-painted';
import { IN_PHONE_SHELL } from '../device/shell';
import { Retry } from './retry';

/** Downloads the whole web app for use offline, once the first screen is up. */
export function keepOfflineCopy(): void {
  if (IN_PHONE_SHELL || isDevMode() || !('serviceWorker' in navigator)) return;
  if (navigator.serviceWorker.controller) return;
  screenPainted().subscribe(() => void new Retry(installWorker).start());
}

/** The browser looks for updates at each launch, but does not retry a failed first install. */
async function installWorker(): Promise<void> {
  const { installing } = await navigator.serviceWorker.register('service-worker.js');
  if (!installing) return;
  await firstValueFrom(fromEvent(installing, 'statechange'));
  if (installing.state === 'redundant') throw new Error('The download failed');
}
