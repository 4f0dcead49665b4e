// Each redacted record is kept in a file beside the database, which a restore leaves alone.
import {
  existsSync,
  lchownSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import * as v from 'valibot';
import { Observation } from '../../rules';
import type { Database } from '../database/database';
import { UserError } from '../user-error';
import { redactLike, REMOVED } from './removed-words';
import { isSealed, sealed } from './seal';
import { findObservations, storeObservation } from './stored-observations';

function fileOf(database: Database): string {
  return database.name.replace(/(\.sqlite)?$/, '-redactions.json');
}

function recordsIn(file: string): Observation[] {
  try {
    return v.parse(v.array(Observation), JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    // A parser's message can quote feedback.
    const damage = 'it is cut short or damaged. Put back a copy, or remove it and redact again';
    throw new UserError(`${file} cannot be read: ${code ? message : damage}.`);
  }
}

/** Call it before the commit, so that the next opening finishes what a crash interrupts. */
export function writeRedactions(database: Database): void {
  const redacted = findObservations(database, 'instr(document, ?)', REMOVED);
  const records = redacted.map((record) => sealed(record, database.signingKey));
  const draft = `${fileOf(database)}.part`;
  rmSync(draft, { force: true });
  writeFileSync(draft, JSON.stringify(records), { flag: 'wx', mode: 0o600, flush: true });
  // Under sudo the file would be root's, and the service could not read it.
  if (process.getuid?.() === 0) lchownSync(draft, statSync(database.name).uid, -1);
  renameSync(draft, fileOf(database));
}

export function reapplyRedactions(database: Database): void {
  if (!existsSync(fileOf(database))) return;
  // Release 1.2 wrote no seals. A database that was made since has an application id.
  const isOld = !database.pragma('application_id', { simple: true });
  const isOwn = (record: Observation): boolean =>
    record.seal ? isSealed(record, database.signingKey) : isOld;
  const reapply = (record: Observation): boolean => {
    // One that the database lacks goes in too, or its device could send the words again.
    const [stored = record] = findObservations(database, 'id = lower(?)', record.id);
    return storeObservation(database, redactLike(stored, record));
  };
  // The write lock guards the file too.
  const reapplyAll = database.transaction(() =>
    recordsIn(fileOf(database)).filter(isOwn).map(reapply),
  );
  if (reapplyAll.immediate().includes(true)) {
    database.exec('VACUUM');
    emptyLog(database);
  }
}

/** False if another connection still needs the write-ahead log. */
export function emptyLog(database: Database): boolean {
  return database.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
}
