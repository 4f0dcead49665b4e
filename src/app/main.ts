import { bootstrapApplication } from '@angular/platform-browser';
import { App } from './app';
import { appConfig } from './app.config';

// A page that Back revives from the browser's cache has missed any lock or sign-out since.
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

bootstrapApplication(App, appConfig).catch(console.error);
