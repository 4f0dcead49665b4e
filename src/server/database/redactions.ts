// Each redacted record is kept in a file beside the database, which a restore leaves alone.
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Observation } from '../../rules';
import { UserError } from '../user-error';
import type { Database } from './database';
import { putBack } from './put-back';

function fileOf(database: Database): string {
  return database.name.replace(/(\.sqlite)?$/, '-redactions.json');
}

/** Call it with the database's write lock, which guards the file too. */
function redactedRecords(database: Database): Observation[] {
  const file = fileOf(database);
  try {
    return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Observation[]) : [];
  } catch {
    throw new UserError(`${file} cannot be read. Mend it, or remove it and redact again.`);
  }
}

/** The file comes first, so that the next opening finishes what a crash interrupts. */
export function storeRedacted(database: Database, record: Observation): void {
  const others = redactedRecords(database).filter(({ id }) => id !== record.id);
  const draft = `${fileOf(database)}.part`;
  writeFileSync(draft, JSON.stringify([...others, record]), { mode: 0o600, flush: true });
  renameSync(draft, fileOf(database));
  putBack(database, record);
}

export function reapplyRedactions(database: Database): void {
  if (!existsSync(fileOf(database))) return;
  const reapply = database.transaction(() =>
    redactedRecords(database).map((record) => putBack(database, record)),
  );
  if (reapply.immediate().includes(true)) {
    database.exec('VACUUM');
    emptyLog(database);
  }
}

/** False if another connection still needs the write-ahead log. */
export function emptyLog(database: Database): boolean {
  return database.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
}
