import type { PluginListenerHandle } from '@capacitor/core';
import { Observable } from 'rxjs';

export function pluginEvents<T>(
  listen: (emit: (event: T) => void) => Promise<PluginListenerHandle>,
): Observable<T> {
  return new Observable<T>((subscriber) => {
    const listener = listen((event) => subscriber.next(event));
    return () => void listener.then((handle) => handle.remove());
  });
}
