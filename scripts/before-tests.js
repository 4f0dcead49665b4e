import { execFileSync } from 'node:child_process';

/** Tests run against dist/, so both runners bring it up to date first. */
export default function beforeTests() {
  execFileSync(process.execPath, ['scripts/build.js'], { stdio: 'inherit' });
}
