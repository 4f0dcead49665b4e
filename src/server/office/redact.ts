import { DOMAINS, FEEDBACK_LIMIT, lengthFault, Observation } from '../../rules';
import type { Database } from '../database/database';
import { UserError } from '../user-error';

const BOXES = ['wentWell', 'toImprove', 'actionPlan', ...DOMAINS];
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;
/** What two keyboards, or two letter cases, spell differently. */
const ALIKE = [/\s+/g, /['’‘ʼ]/g, /ss|ß/gi, /[iıİ]/gi];
/** Spares "planning" when the name is Ann. Scripts without case may have no spaces to go by. */
const EDGE = String.raw`(?!(?<=\p{LC})[\p{LC}\p{M}]|(?<=\d)\d)`;

/** Replaces the words in every box of one observation, and returns how often they stood there. */
export function redact(database: Database, id: string, words: string): number {
  const pattern = patternFor(words);
  let count = 0;
  const withoutWords = (key: string, text: unknown): unknown => {
    if (!BOXES.includes(key) || typeof text !== 'string') return text;
    const parts = text.normalize().split(pattern);
    count += parts.length - 1;
    return parts.length > 1 ? parts.join('[removed]') : text;
  };
  const update = database.prepare('UPDATE observations SET document = ? WHERE id = ?');
  const rewrite = database.transaction(() => {
    const record = observationWithId(database, id);
    update.run(JSON.stringify(record, withoutWords), record.id);
  });
  rewrite.immediate();
  // Even with nothing replaced, so that running it again finishes a run that was cut short.
  eraseOldCopies(database);
  return count;
}

export function observationWithId(database: Database, id: string): Observation {
  const query = 'SELECT document FROM observations WHERE id = lower(?)';
  const document = database.prepare<[string], string>(query).pluck().get(id);
  if (!document) throw new UserError('No observation has that id. Copy it from an export.');
  return JSON.parse(document) as Observation;
}

function patternFor(words: string): RegExp {
  if (lengthFault(words, { ...FEEDBACK_LIMIT, min: 1 })) {
    throw new UserError(`Give the words to remove, in up to ${FEEDBACK_LIMIT.max} characters.`);
  }
  const literal = words.trim().normalize().replace(REGEXP_SYNTAX, '\\$&');
  const loose = ALIKE.reduce((text, alike) => text.replace(alike, `(?:${alike.source})`), literal);
  return new RegExp(EDGE + loose + EDGE, 'iu');
}

/** Old text stays in pages' spare room until they are rewritten, and in the log until it is cut. */
function eraseOldCopies(database: Database): void {
  database.exec('VACUUM');
  if (database.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0) return;
  throw new UserError('An export or backup is keeping the old text. Redact again when it ends.');
}
