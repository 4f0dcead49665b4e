import type { Database } from '../database/database';
import { RosterChanges, Snapshot, StoredRow, TableChanges, TableName, TABLES } from './changes';
import type { Roster } from './read-roster';
import { tidy } from './sheet';
import { refuseUnusableIds, stopIfDoubtful } from './stops';

/** Makes the database's roster match this one, in one transaction. */
export function importRoster(database: Database, roster: Roster, force = false): RosterChanges {
  const replaceAll = database.transaction(() => {
    const before = snapshotOf(database);
    const replace = (table: TableName, rows: { id: string }[]): TableChanges =>
      replaceRows(database, table, before[table], rows);
    const rotations = replace('rotations', roster.rotations);
    const rotationId = storedSpelling(storedRows(database, 'rotations'));
    const linked = <Row extends { rotationIds: string[] }>(row: Row): Row => ({
      ...row,
      rotationIds: [...new Set(row.rotationIds.map(rotationId))].sort(),
    });
    const changes = {
      rotations,
      encounterTypes: replace('encounterTypes', roster.encounterTypes.map(linked)),
      observers: replace('observers', roster.observers.map(linked)),
      learners: replace('learners', roster.learners.map(linked)),
    };

    const proposed = { before, after: snapshotOf(database), changes };
    refuseUnusableIds(proposed);
    if (!force) stopIfDoubtful(proposed);
    database.exec(`
      DELETE FROM rotationObservers;
      INSERT INTO rotationObservers
        SELECT value, observers.id FROM observers, json_each(rotationIds) WHERE NOT retired`);
    return changes;
  });
  return replaceAll.immediate();
}

function replaceRows(
  database: Database,
  table: TableName,
  stored: Map<string, StoredRow>,
  rows: { id: string }[],
): TableChanges {
  const leftOver = new Map(stored);
  // A learner's id must be what the sign-in says, to the letter.
  const idOf = table === 'learners' ? (id: string): string => id : storedSpelling(stored);
  const columns = [...Object.keys(rows[0] ?? {}), 'retired'];
  // Setting the id, even to itself, has SQLite search other tables for references to each row.
  const updates = columns.filter((name) => name !== 'id').map((name) => `${name} = @${name}`);
  const upsert = database.prepare(`
    INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map((name) => `@${name}`).join()})
    ON CONFLICT (id) DO UPDATE SET ${updates.join()}`);
  const changes: TableChanges = { added: [], changed: [], retired: [] };

  for (const row of rows) {
    const next = toStored({ ...row, id: idOf(row.id), retired: false });
    const previous = leftOver.get(next.id);
    leftOver.delete(next.id);
    if (previous && columns.every((name) => previous[name] === next[name])) continue;
    upsert.run(next);
    changes[previous && !previous['retired'] ? 'changed' : 'added'].push(next.id);
  }
  for (const row of leftOver.values()) {
    if (row['retired']) continue;
    database.run(`UPDATE ${table} SET retired = 1 WHERE id = ?`, row.id);
    changes.retired.push(row.id);
  }
  return changes;
}

function snapshotOf(database: Database): Snapshot {
  return Object.fromEntries(
    TABLES.map((table) => [table, storedRows(database, table)]),
  ) as Snapshot;
}

function storedRows(database: Database, table: TableName): Map<string, StoredRow> {
  const rows = database.rows<StoredRow>(`SELECT * FROM ${table}`);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Records on devices refer to an id as it was first spelled, so a change of case keeps that. */
function storedSpelling(stored: Map<string, StoredRow>): (id: string) => string {
  const spellings = new Map([...stored.keys()].map((id) => [tidy(id).toLowerCase(), id]));
  return (id) => spellings.get(id.toLowerCase()) ?? id;
}

function toStored(row: Record<string, unknown>): StoredRow {
  const entries = Object.entries(row).map(([name, value]) => {
    if (typeof value === 'boolean') return [name, Number(value)];
    return [name, Array.isArray(value) ? JSON.stringify(value) : value];
  });
  return Object.fromEntries(entries) as StoredRow;
}
