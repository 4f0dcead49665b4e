import { execFileSync } from 'node:child_process';
import { buildWorker } from './build-worker.js';
import { compress } from './compress.js';
import { joinScripts } from './join-scripts.js';
import { NG } from './tools.js';

export async function buildApp(folder) {
  // Reports go to standard error, since `npm pack` prints the tarball's name on the other.
  execFileSync(process.execPath, [NG, 'build', 'app', '--stats-json'], { stdio: ['ignore', 2, 2] });
  await joinScripts(folder);
  await buildWorker(folder);
  compress(folder);
}
