// npm runs this after an install and before it packs. Packing a fresh clone, or installing one
// globally from a git URL, arrives here with none of the build's tools installed.
import { existsSync } from 'node:fs';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);

if (existsSync('node_modules/@angular/cli')) {
  await import('./build.js');
} else if (isPacking || !existsSync('node_modules')) {
  await import('./set-up.js');
} else {
  console.error('Left dist/ as it is: building needs the development packages, from `npm ci`.');
}
