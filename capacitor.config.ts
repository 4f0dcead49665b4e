import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'org.clinicalfeedback.app',
  appName: 'Clinical Feedback',
  webDir: 'dist/phone',
  // A debug build would otherwise write each plugin call, with its feedback or token, to the log.
  loggingBehavior: 'none',
  zoomEnabled: true,
  // The oldest Chrome that Angular 21 supports. Without an error page, Capacitor only logs it.
  android: { minWebViewVersion: 111 },
  // The default also injects the bars' height where Android 10 to 14 has already left room for them.
  plugins: { SystemBars: { insetsHandling: 'native' } },
  server: { errorPath: 'phone-error.html' },
};

export default config;
