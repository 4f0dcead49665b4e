import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const HASHED = /^(main|chunk|styles)-[\w-]+\.(js|css)$/;

/** The names of the files that the app needs offline. */
export function appFilesIn(folder) {
  return ['index.html', 'icon.svg', ...readdirSync(folder).filter((name) => HASHED.test(name))];
}

export async function buildWorker(folder) {
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const entries = appFilesIn(folder).map((name) => {
    const hash = createHash('sha256').update(readFileSync(join(folder, name)));
    const integrity = `sha256-${hash.digest('base64')}`;
    // A revision has Workbox go past the browser's cache, where it would wait on the page's own
    // download if that has stalled. What the page starts from is there already, and whole.
    const startsThePage = HASHED.test(name) && page.includes(name);
    return { url: `/${name}`, integrity, revision: startsThePage ? null : integrity };
  });
  await build({
    entryPoints: ['scripts/worker/service-worker.ts'],
    outdir: folder,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(entries) },
  });
}
