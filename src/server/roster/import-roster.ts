import type { Database } from '../database/database';
import type { Roster } from './read-roster';

type TableName = keyof Roster;
type StoredRow = Record<string, string | number> & { id: string };

export interface TableChanges {
  readonly added: string[];
  readonly changed: string[];
  readonly retired: string[];
}

export type RosterChanges = Record<TableName, TableChanges>;

/** Makes the database's roster match this one, in one transaction. */
export function importRoster(database: Database, roster: Roster): RosterChanges {
  return database
    .transaction(() => {
      const rotations = replaceRows(database, 'rotations', roster.rotations);
      const rotationId = storedSpelling(storedRows(database, 'rotations'));
      const linked = <Row extends { rotationIds: string[] }>(row: Row): Row => ({
        ...row,
        rotationIds: [...new Set(row.rotationIds.map(rotationId))].sort(),
      });
      const changes = {
        rotations,
        encounterTypes: replaceRows(
          database,
          'encounterTypes',
          roster.encounterTypes.map((row) => ({ ...row, rotationId: rotationId(row.rotationId) })),
        ),
        observers: replaceRows(database, 'observers', roster.observers.map(linked)),
        learners: replaceRows(database, 'learners', roster.learners.map(linked)),
      };
      database.exec(`
        DELETE FROM rotationObservers;
        INSERT INTO rotationObservers
          SELECT value, observers.id FROM observers, json_each(rotationIds) WHERE NOT retired`);
      return changes;
    })
    .immediate();
}

export function describeChanges(changes: RosterChanges): string {
  const lines = [
    describeTable('Rotations', changes.rotations),
    describeTable('Encounter types', changes.encounterTypes),
    describeTable('Observers', changes.observers),
    describeTable('Learners', changes.learners),
  ];
  return lines.join('\n');
}

function describeTable(label: string, { added, changed, retired }: TableChanges): string {
  const shown = 10;
  const describe = (verb: string, ids: string[]): string => {
    const list = ids.slice(0, shown).join(', ') + (ids.length > shown ? ', …' : '');
    return `${ids.length} ${verb}${list && ` (${list})`}`;
  };
  return `${label}: ${describe('added', added)}, ${describe('changed', changed)}, ${describe('retired', retired)}`;
}

function replaceRows(database: Database, table: TableName, rows: { id: string }[]): TableChanges {
  const stored = storedRows(database, table);
  const leftOver = new Map(stored.map((row) => [row.id, row]));
  // A learner's id must be what the sign-in says, to the letter.
  const idOf = table === 'learners' ? (id: string): string => id : storedSpelling(stored);
  const columns = [...Object.keys(rows[0] ?? {}), 'retired'];
  const upsert = database.prepare(`
    INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map((name) => `@${name}`).join()})
    ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = @${name}`).join()}`);
  const retire = database.prepare(`UPDATE ${table} SET retired = 1 WHERE id = ?`);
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
    retire.run(row.id);
    changes.retired.push(row.id);
  }
  return changes;
}

function storedRows(database: Database, table: TableName): StoredRow[] {
  return database.prepare<[], StoredRow>(`SELECT * FROM ${table}`).all();
}

/** Records on devices refer to an id as it was first spelled, so a change of case keeps that. */
function storedSpelling(stored: StoredRow[]): (id: string) => string {
  const spellings = new Map(stored.map(({ id }) => [id.toLowerCase(), id]));
  return (id) => spellings.get(id.toLowerCase()) ?? id;
}

function toStored(row: Record<string, unknown>): StoredRow {
  const entries = Object.entries(row).map(([name, value]) => {
    if (typeof value === 'boolean') return [name, Number(value)];
    return [name, Array.isArray(value) ? JSON.stringify(value) : value];
  });
  return Object.fromEntries(entries) as StoredRow;
}
