import { App, URLOpenListenerEvent } from '@capacitor/app';
import { Browser } from '@capacitor/browser';
import { defer, filter, map, merge, Observable, of, tap } from 'rxjs';
import { RETURN_ADDRESSES } from '../../rules/return-addresses';
import { pluginEvents } from './plugin-events';
import { IN_PHONE_SHELL } from './shell';

/** Shows the school's sign-in page, and reports the addresses at which it returns. */
export interface SystemBrowser {
  readonly returnAddress: string;
  open(address: string): Promise<void>;
  returns(): Observable<string>;
}

const phoneBrowser: SystemBrowser = {
  returnAddress: RETURN_ADDRESSES.phone,
  open: (url) => Browser.open({ url }),
  returns: () =>
    merge(
      pluginEvents<URLOpenListenerEvent>((emit) => App.addListener('appUrlOpen', emit)),
      defer(() => App.getLaunchUrl()),
    ).pipe(
      map((link) => link?.url ?? ''),
      filter((address) => address.startsWith(RETURN_ADDRESSES.phone)),
      // After a cold start there is no browser to close, and iOS rejects.
      tap(() => void Browser.close().catch(() => undefined)),
    ),
};

/** Longer than the service waits for the school. */
const PAGE_TIMEOUT_MS = 15_000;

/** The web fires no deep link and may block a popup silently, so sign-in uses this same tab. */
const sameTab: SystemBrowser = {
  returnAddress: RETURN_ADDRESSES.web,
  open: (address) => {
    location.assign(address);
    // This page stays on show until the school's arrives, so it resolves only if none does.
    return new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  },
  returns: () => of(location.href).pipe(filter((address) => address.includes('state='))),
};

export const systemBrowser: SystemBrowser = IN_PHONE_SHELL ? phoneBrowser : sameTab;
