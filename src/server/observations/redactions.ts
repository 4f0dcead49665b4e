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

/**
 * Applies the file to the database, runs `redact`, and then brings the file up to date. That comes
 * before the commit, so that the next opening finishes what a crash interrupts.
 */
export function syncRedactions(database: Database, redact?: () => void): void {
  const file = database.name.replace(/(\.sqlite)?$/, '-redactions.json');
  const key = database.signingKey;
  // Release 1.2 wrote no seals. A database that was made since has an application id.
  const isOld = !database.pragma('application_id', { simple: true });
  const isOwn = (entry: Observation): boolean => (entry.seal ? isSealed(entry, key) : isOld);
  const apply = (entry: Observation): boolean => {
    // One that the database lacks goes in too, or its device could send the words again.
    const [stored = entry] = findObservations(database, 'id = lower(?)', entry.id);
    return storeObservation(database, redactLike(stored, entry));
  };
  // The write lock guards the file too.
  const sync = database.transaction(() => {
    const entries = entriesIn(file);
    const changes = entries.filter(isOwn).map(apply);
    redact?.();
    const redacted = findObservations(database, 'instr(document, ?)', REMOVED);
    const text = JSON.stringify([
      ...entries.filter((entry) => !isOwn(entry)),
      ...redacted.map((record) => sealed(record, key)),
    ]);
    // A needless write would stop every command on a full disk.
    if (text !== JSON.stringify(entries)) replaceFile(file, text, statSync(database.name).uid);
    return changes;
  });
  if (sync.immediate().includes(true)) {
    database.exec('VACUUM');
    emptyLog(database);
  }
}

function entriesIn(file: string): Observation[] {
  if (!existsSync(file)) return [];
  try {
    const entries = JSON.parse(readFileSync(file, 'utf8')) as Observation[];
    // Parsing would add the default of any newer field, and then no seal would fit.
    v.assert(v.array(Observation), entries);
    return entries;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    // A parser's message can quote feedback.
    const damage =
      'it is cut short or damaged. Put back a copy, or remove it to have it made again';
    throw new UserError(`${file} cannot be read: ${code ? message : damage}.`);
  }
}

function replaceFile(file: string, text: string, owner: number): void {
  const draft = `${file}.part`;
  rmSync(draft, { force: true });
  writeFileSync(draft, text, { flag: 'wx', mode: 0o600, flush: true });
  // Under sudo the file would be root's, and the service could not read it.
  if (process.getuid?.() === 0) lchownSync(draft, owner, -1);
  renameSync(draft, file);
}

/** False if another connection still needs the write-ahead log. */
export function emptyLog(database: Database): boolean {
  return database.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
}
