import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export function filesIn(folder) {
  const paths = readdirSync(folder, { recursive: true }).map((name) => join(folder, name));
  return paths.filter((path) => statSync(path).isFile()).sort();
}
