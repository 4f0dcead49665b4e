// Builds dist/app and dist/server, each unless it was built from these same sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { buildApp } from './build-app.js';
import { filesIn } from './files.js';

function buildServer(outdir) {
  return build({
    entryPoints: ['src/server/cli.ts'],
    outdir,
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
}

function hashOf(paths) {
  const hash = createHash('sha256');
  for (const path of paths) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

async function buildIfStale(folder, sources, buildInto) {
  const stamp = `${folder}.sha256`;
  const hash = hashOf(sources);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  for (const path of [stamp, folder]) rmSync(path, { recursive: true, force: true });
  await buildInto(folder);
  writeFileSync(stamp, hash);
}

const settings = readdirSync('.').filter((name) => name.endsWith('.json'));
const sources = [...settings, ...['scripts', 'src', 'public'].flatMap(filesIn)];
const outside = (folder) =>
  sources.filter((path) => !path.startsWith(join(folder)) && !path.endsWith('.test.ts'));

await buildIfStale('dist/app', outside('src/server/'), buildApp);
await buildIfStale('dist/server', outside('src/app/'), buildServer);
