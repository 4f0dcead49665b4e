import type { Observation } from '../../rules';
import type { Database } from './database';

/** Stores a record that was accepted before, whatever the roster says. False if it was there. */
export function putBack(database: Database, record: Observation): boolean {
  const { id, learnerId } = record;
  // A learner who is newer than the backup goes by their id, until an import names them.
  database
    .prepare(`INSERT OR IGNORE INTO learners VALUES (?, ?, 0, '[]', 1)`)
    .run(learnerId, learnerId);
  const store = database.prepare(`
    INSERT INTO observations VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET document = excluded.document WHERE document != excluded.document`);
  return store.run(id, learnerId, JSON.stringify({ ...record, seal: undefined })).changes > 0;
}
