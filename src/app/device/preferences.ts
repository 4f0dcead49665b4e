import { InjectionToken } from '@angular/core';
import { Preferences } from '@capacitor/preferences';
import { filter, fromEvent, map } from 'rxjs';
import { DeviceStorage } from './storage';

/** What the plugin puts before each key in the browser's localStorage. */
const WEB_PREFIX = 'CapacitorStorage.';

export const DEVICE_STORAGE = new InjectionToken<DeviceStorage>('device storage', {
  factory: () =>
    new DeviceStorage(
      Preferences,
      fromEvent<StorageEvent>(window, 'storage').pipe(
        map(({ key }) => key ?? ''),
        filter((key) => key.startsWith(WEB_PREFIX)),
        map((key) => key.slice(WEB_PREFIX.length)),
      ),
    ),
});

/** Asks the browser not to evict unsent work when its disk runs low. It may decline. */
export function askToKeepStorage(): void {
  void navigator.storage?.persist?.();
}
