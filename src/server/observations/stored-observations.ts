import type { Observation } from '../../rules';
import type { Database } from '../database/database';

type Condition = 'id = lower(?)' | 'learnerId = ?' | 'instr(document, ?)';

export function findObservations(
  database: Database,
  where: Condition,
  value: string,
): Observation[] {
  return database
    .rows<{ document: string }>(`SELECT document FROM observations WHERE ${where}`, value)
    .map(({ document }) => JSON.parse(document) as Observation);
}

/** Stores an accepted record, whatever the roster says. False if it was there as it is. */
export function storeObservation(database: Database, record: Observation): boolean {
  const { id, learnerId } = record;
  // A learner who is newer than the backup goes by their id, until an import names them.
  database.run(`INSERT OR IGNORE INTO learners VALUES (?, ?, 0, '[]', 1)`, learnerId, learnerId);
  const upsert = `
    INSERT INTO observations VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET document = excluded.document WHERE document != excluded.document`;
  return database.run(upsert, id, learnerId, JSON.stringify({ ...record, seal: undefined })) > 0;
}
