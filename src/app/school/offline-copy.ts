import { HttpClient } from '@angular/common/http';
import { ApplicationRef, inject, isDevMode } from '@angular/core';
import { defer, firstValueFrom, fromEvent, timeout } from 'rxjs';
import { IN_PHONE_SHELL } from '../device/shell';
import { Retry } from './retry';

/** Downloads the whole web app for use offline, once the first screen has all that it needs. */
export function keepOfflineCopy(): void {
  if (IN_PHONE_SHELL || isDevMode() || !('serviceWorker' in navigator)) return;
  const app = inject(ApplicationRef);
  const http = inject(HttpClient);
  const copy = defer(() => copyThroughWorker(http)).pipe(timeout(60_000));
  void app.whenStable().then(() => new Retry(() => firstValueFrom(copy)).start());
}

/** Left alone, Angular's worker waits for five quiet seconds, then fetches one file at a time. */
async function copyThroughWorker(http: HttpClient): Promise<void> {
  const workers = navigator.serviceWorker;
  const get = (url: string): Promise<string> =>
    firstValueFrom(http.get(url, { responseType: 'text' }));
  const isServing = async (): Promise<boolean> => /state: NORMAL/.test(await get('ngsw/state'));
  if (!workers.controller || !(await isServing())) {
    // After a failed download the worker serves no new page. Only a new address replaces it.
    await workers.register(`service-worker.js?${Date.now()}`);
    await firstValueFrom(fromEvent(workers, 'controllerchange'));
  }
  const { hashTable } = JSON.parse(await get('ngsw.json')) as { hashTable: object };
  await Promise.all(Object.keys(hashTable).map(get));
  if (!(await isServing())) throw new Error('The worker gave up');
}
