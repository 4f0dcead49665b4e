import { App } from '@capacitor/app';
import { Capacitor } from '@capacitor/core';
import { Observable } from 'rxjs';
import { pluginEvents } from './plugin-events';

export const IN_PHONE_SHELL: boolean = Capacitor.isNativePlatform();

/** The phone build names its service in the page. The web build is served by it. */
export const SERVICE_URL: string =
  document.querySelector<HTMLMetaElement>('meta[name=service-url]')?.content ?? location.origin;

export function resumes(): Observable<void> {
  return pluginEvents((emit) => App.addListener('resume', emit));
}

export function leaveApp(): Promise<void> {
  return App.minimizeApp();
}
