import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { filesIn } from './files.js';

/** Puts a Brotli and a gzip copy beside each text file, for the service to send as they are. */
export function compress(folder) {
  for (const path of filesIn(folder).filter((file) => /\.(js|css|html|json)$/.test(file))) {
    const content = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(content));
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
  }
}
