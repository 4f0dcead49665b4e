import { App } from '@capacitor/app';
import { Capacitor, SystemBars, SystemBarsStyle } from '@capacitor/core';
import { Observable } from 'rxjs';
import { pluginEvents } from './plugin-events';

export const IN_PHONE_SHELL: boolean = Capacitor.isNativePlatform();
export const IN_IOS_SHELL: boolean = Capacitor.getPlatform() === 'ios';
const DARK_THEME = matchMedia('(prefers-color-scheme: dark)');

/** The phone build names its service in the page. The web build is served by it. */
export const SERVICE_URL: string =
  document.querySelector<HTMLMetaElement>('meta[name=service-url]')?.content ?? location.origin;

export function resumes(): Observable<void> {
  return pluginEvents((emit) => App.addListener('resume', emit));
}

export function leaveApp(): Promise<void> {
  return App.minimizeApp();
}

/** Keeps the status bar legible over a page that is dark whatever the system's theme. */
export function setPageIsDark(isDark: boolean): void {
  const style = isDark ? SystemBarsStyle.Dark : SystemBarsStyle.Default;
  if (IN_PHONE_SHELL) void SystemBars.setStyle({ style });
  // Android turns Default into light or dark once, and keeps that when the system's theme changes.
  DARK_THEME.onchange = () => setPageIsDark(isDark);
}

setPageIsDark(false);
