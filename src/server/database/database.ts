import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { UserError } from '../user-error';
import { MIGRATIONS } from './migrations';

export type Database = Sqlite.Database;

export function openDatabase(path: string): Database {
  // The file holds feedback and the signing key, so only its owner may read it.
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  closeSync(openSync(path, 'a', 0o600));
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // Under WAL the driver drops to NORMAL, which can lose an acknowledged record in a power cut.
  database.pragma('synchronous = FULL');
  migrate(database);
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
