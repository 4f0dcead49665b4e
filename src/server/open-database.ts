import { closeSync, mkdirSync, openSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { Database } from './database/database';
import { MIGRATIONS } from './database/migrations';
import { syncRedactions } from './observations/redactions';
import { randomSecret } from './sign-in/secrets';
import { UserError } from './user-error';

/** An empty file does not count: other SQLite tools leave one wherever they are pointed. */
const exists = (path: string): boolean => Boolean(statSync(path, { throwIfNoEntry: false })?.size);

export function existingDatabase(path: string): string {
  if (exists(path)) return path;
  throw new UserError(`There is no database at ${resolve(path)}. Check DATA_DIR and --demo.`);
}

/** Call it before opening. A mistyped DATA_DIR shows as a database that is new. */
export function describeDatabase(path: string): string {
  return `${resolve(path)}${exists(path) ? '' : ' (new)'}`;
}

export function openDatabase(path: string): Database {
  // The file holds feedback and the signing key, so only its owner may read it.
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  closeSync(openSync(path, 'a', 0o600));
  const database = new Database(path);
  database.pragma('journal_mode = WAL');
  // Under WAL the driver drops to NORMAL, which can lose an acknowledged record in a power cut.
  database.pragma('synchronous = FULL');
  migrate(database);
  // Made at once, so that even a backup from before the first `serve` holds it.
  if (!database.signingKey) {
    // Marks it, and its backups, as too new for the unsealed redactions that release 1.2 wrote.
    database.pragma('application_id = 1');
    database.run('INSERT OR IGNORE INTO signingKey VALUES (1, ?)', randomSecret());
  }
  syncRedactions(database);
  return database;
}

function migrate(database: Database): void {
  const version = (): number => database.pragma('user_version', { simple: true }) as number;
  if (version() > MIGRATIONS.length) {
    throw new UserError(`${database.name} was written by a newer release. Upgrade to open it.`);
  }
  if (version() === MIGRATIONS.length) return;
  database
    .transaction(() => {
      for (const migration of MIGRATIONS.slice(version())) database.exec(migration);
      database.pragma(`user_version = ${MIGRATIONS.length}`);
    })
    .immediate();
}
