import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { DOMAINS, Observation } from '../../rules';
import type { Database } from '../database/database';
import { emptyLog, storeRedacted } from '../database/redactions';
import { UserError } from '../user-error';
import { splitterAt } from './phrase';

const BOXES = ['wentWell', 'toImprove', 'actionPlan', ...DOMAINS];
const PAUSE_MS = 50;
const QUIET_TRIES = 40;

/** This file exists from a redaction until its old copies are erased. */
const markerOf = (database: Database): string => `${database.name}-redacting`;

/** Replaces the words in every box of one observation, and returns how often they stood there. */
export function redact(database: Database, id: string, words: string): number {
  const split = splitterAt(words);
  let count = 0;
  const withoutWords = (key: string, text: unknown): unknown => {
    if (!BOXES.includes(key) || typeof text !== 'string') return text;
    const parts = split(text);
    count += parts.length - 1;
    return parts.length > 1 ? parts.join('[removed]') : text;
  };
  const rewrite = database.transaction(() => {
    const json = JSON.stringify(observationWithId(database, id), withoutWords);
    if (count === 0) return;
    writeFileSync(markerOf(database), '');
    storeRedacted(database, JSON.parse(json) as Observation);
  });
  rewrite.immediate();
  return count;
}

export function observationWithId(database: Database, id: string): Observation {
  const query = 'SELECT document FROM observations WHERE id = lower(?)';
  const document = database.prepare<[string], string>(query).pluck().get(id);
  if (document) return JSON.parse(document) as Observation;
  throw new UserError(
    'No observation has that id. Copy it from an export. After a restore it may not be back yet: ask the learner to open the app, and try again.',
  );
}

export function hasOldCopies(database: Database): boolean {
  return existsSync(markerOf(database));
}

/** Old text stays in pages' spare room until they are rewritten, and in the log until it is cut. */
export async function eraseOldCopies(database: Database): Promise<void> {
  database.exec('VACUUM');
  // SQLite would wait for a reader with the write lock in hand, which holds up the service.
  database.pragma('busy_timeout = 0');
  for (let tries = 1; !emptyLog(database); tries++) {
    if (tries === QUIET_TRIES) console.error('Waiting for another program to finish reading…');
    await delay(PAUSE_MS);
  }
  rmSync(markerOf(database), { force: true });
}
