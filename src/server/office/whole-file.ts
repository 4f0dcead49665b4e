import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { UserError } from '../user-error';

/** Has `write` fill a draft that only its owner can read, which takes the name once it is whole. */
export async function writeWhole(path: string, write: (draft: string) => unknown): Promise<void> {
  if (!existsSync(dirname(path))) throw new UserError(`There is no folder ${dirname(path)}.`);
  const draft = `${path}.${randomUUID()}.part`;
  // A draft holds feedback, so no failure or Ctrl+C may leave it, or SQLite's journal of it, behind.
  for (const name of [draft, `${draft}-journal`])
    process.once('exit', () => rmSync(name, { force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(1));
  const file = openSync(draft, 'wx', 0o600);
  await write(draft);
  fsyncSync(file);
  closeSync(file);
  renameSync(draft, path);
}
