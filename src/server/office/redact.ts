import { setTimeout as delay } from 'node:timers/promises';
import type { Observation } from '../../rules';
import type { Database } from '../database/database';
import { emptyLog, syncRedactions } from '../observations/redactions';
import { REMOVED, rewriteBoxes } from '../observations/removed-words';
import { findObservations, storeObservation } from '../observations/stored-observations';
import { UserError } from '../user-error';
import { splitterAt } from './phrase';

const PAUSE_MS = 50;
const QUIET_TRIES = 40;

/** Replaces the words in every box of one observation, and returns how often they stood there. */
export function redact(database: Database, id: string, words: string): number {
  const split = splitterAt(words);
  let count = 0;
  const withoutWords = (text: string): string => {
    // A match must not cut into an earlier marker.
    const stretches = text.split(REMOVED);
    const parts = stretches.flatMap(split);
    count += parts.length - stretches.length;
    return parts.length > stretches.length ? parts.join(REMOVED) : text;
  };
  syncRedactions(database, () => {
    storeObservation(database, rewriteBoxes(observationWithId(database, id), withoutWords));
  });
  return count;
}

export function observationWithId(database: Database, id: string): Observation {
  const [record] = findObservations(database, 'id = lower(?)', id);
  if (record) return record;
  throw new UserError(
    'No observation has that id. Copy it from an export. After a restore it may not be back yet: ask the learner to open the app, and try again.',
  );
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
}
