// npm runs this after an install and before it packs. Packing a fresh clone, or installing one
// globally from a git URL, arrives here with none of the build's tools installed.
import { existsSync } from 'node:fs';

await import(existsSync('node_modules') ? './build.js' : './set-up.js');
