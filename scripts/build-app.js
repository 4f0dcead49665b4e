import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { filesIn } from './files.js';
import { joinScripts } from './join-scripts.js';
import { NG, NGSW_CONFIG } from './tools.js';

function run(...args) {
  // Reports go to standard error, since `npm pack` prints the tarball's name on the other.
  execFileSync(process.execPath, args, { stdio: ['ignore', 2, 2] });
}

function compress(folder) {
  for (const path of filesIn(folder).filter((file) => /\.(js|css|html|json)$/.test(file))) {
    const content = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(content));
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
  }
}

export async function buildApp(folder) {
  run(NG, 'build', 'app', '--stats-json');
  await joinScripts(folder);
  run(NGSW_CONFIG, folder, 'ngsw-config.json');
  await build({ entryPoints: ['scripts/service-worker.ts'], outdir: folder, bundle: true });
  compress(folder);
}
