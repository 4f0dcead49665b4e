import { ConnectionStatus, Network } from '@capacitor/network';
import { Observable } from 'rxjs';
import { pluginEvents } from './plugin-events';

/** Only a hint of when to try: a connected phone may sit behind a Wi-Fi login page. */
export function networkChanges(): Observable<ConnectionStatus> {
  return pluginEvents((emit) => Network.addListener('networkStatusChange', emit));
}
