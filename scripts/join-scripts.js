import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { build } from 'rolldown';

/**
 * Angular makes a file of each small part that Ionic and Capacitor import on demand, and of each
 * piece that two parts share, and has no option against it. Each is a round trip that can fail.
 * This bundles them again, into what the first screen needs and one script for all the rest.
 */
export async function joinScripts(folder) {
  const stats = join(folder, 'stats.json');
  const { outputs } = JSON.parse(readFileSync(stats, 'utf8'));
  const scripts = Object.keys(outputs).filter((name) => name.endsWith('.js'));
  const main = scripts.find((name) => name.startsWith('main-'));
  const isEager = (path) => /main\.ts$|node_modules\//.test(outputs[basename(path)]?.entryPoint);

  const { output } = await build({
    input: resolve(folder, main),
    output: {
      dir: folder,
      codeSplitting: { groups: [{ name: 'main', test: isEager }, { name: 'later' }] },
      entryFileNames: 'main-[hash].js',
      chunkFileNames: 'chunk-[hash].js',
      // Angular has compressed the code. Only its names can be shortened again.
      minify: { mangle: true, compress: false },
    },
  });
  for (const path of [stats, ...scripts.map((name) => join(folder, name))]) rmSync(path);
  pointPageAt(join(folder, 'index.html'), main, output);
}

function pointPageAt(page, oldMain, chunks) {
  const importsOf = (name) => chunks.find(({ fileName }) => fileName === name).imports;
  const neededBy = (name) => importsOf(name).flatMap((next) => [next, ...neededBy(next)]);
  const main = chunks.find(({ isEntry }) => isEntry).fileName;
  const links = [...new Set(neededBy(main))].map(
    (name) => `<link rel="modulepreload" href="${name}">`,
  );
  const html = readFileSync(page, 'utf8');
  writeFileSync(page, html.replace(oldMain, main).replace('</head>', `${links.join('')}</head>`));
}
