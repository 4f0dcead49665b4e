import { randomSecret } from '../sign-in/secrets';
import type { Database } from './database';

/** Kept with the database, so that one database's tokens and seals are worthless against another. */
export function signingKeyOf(database: Database): string {
  return database.prepare('SELECT secret FROM signingKey').pluck().get() as string;
}

export function makeSigningKey(database: Database): void {
  // Says that every redaction from this database has a seal. Backups keep the mark.
  database.pragma('application_id = 1');
  database.prepare('INSERT OR IGNORE INTO signingKey VALUES (1, ?)').run(randomSecret());
}

/** Release 1.2 sealed no redactions. A database that is newer than that has none of them. */
export function mayHaveUnsealedRedactions(database: Database): boolean {
  return database.pragma('application_id', { simple: true }) === 0;
}
