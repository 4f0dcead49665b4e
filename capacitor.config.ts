import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'org.clinicalfeedback.app',
  appName: 'Clinical Feedback',
  webDir: 'dist/phone',
  // A debug build would otherwise write each plugin call, with its feedback or token, to the log.
  loggingBehavior: 'none',
};

export default config;
