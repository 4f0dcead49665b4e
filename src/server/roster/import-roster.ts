import type { Database } from '../database/database';
import { RETYPE_AS_TEXT } from './cells';
import { refusal } from './findings';
import type { Roster } from './read-roster';
import { tidy } from './sheet';

type TableName = keyof Roster;
type StoredRow = Record<string, string | number> & { id: string };
type TableChanges = Record<'added' | 'changed' | 'retired', string[]>;
export type RosterChanges = Record<TableName, TableChanges>;

const LABELS = {
  rotations: 'Rotations',
  encounterTypes: 'Encounter types',
  observers: 'Observers',
  learners: 'Learners',
};
const IDS_SHOWN = 10;
const USUAL_DEPARTURES = 10;
const USUAL_SHARE_OF_ACTIVE = 1 / 5;
const ACTIVE_LEARNERS = `
  SELECT l.id FROM learners l, json_each(l.rotationIds) JOIN rotations r ON r.id = value
  WHERE active AND NOT l.retired`;

/** Makes the database's roster match this one, in one transaction. */
export function importRoster(database: Database, roster: Roster, force = false): RosterChanges {
  const activeLearners = database.prepare<[], string>(ACTIVE_LEARNERS).pluck();
  return database
    .transaction(() => {
      const wereActive = activeLearners.all();
      const rotations = replaceRows(database, 'rotations', roster.rotations);
      // A new block may start in the same import that ends the last.
      const active = new Set([...wereActive, ...activeLearners.all()]);
      const rotationId = storedSpelling(storedRows(database, 'rotations'));
      const linked = <Row extends { rotationIds: string[] }>(row: Row): Row => ({
        ...row,
        rotationIds: [...new Set(row.rotationIds.map(rotationId))].sort(),
      });
      const changes = {
        rotations,
        encounterTypes: replaceRows(database, 'encounterTypes', roster.encounterTypes.map(linked)),
        observers: replaceRows(database, 'observers', roster.observers.map(linked)),
        learners: replaceRows(database, 'learners', roster.learners.map(linked)),
      };
      if (!force) refuseMassRetirement(changes, active);
      database.exec(`
        DELETE FROM rotationObservers;
        INSERT INTO rotationObservers
          SELECT value, observers.id FROM observers, json_each(rotationIds) WHERE NOT retired`);
      return changes;
    })
    .immediate();
}

function refuseMassRetirement(changes: RosterChanges, active: Set<string>): void {
  const { retired } = changes.learners;
  const midRotation = retired.filter((id) => active.has(id)).length;
  if (retired.length > USUAL_DEPARTURES && midRotation > active.size * USUAL_SHARE_OF_ACTIVE) {
    throw refusal([
      `This would retire ${midRotation} of the ${active.size} learners on active rotations:`,
      describeChanges(changes),
      'If that is what you mean, import again with --force.',
    ]);
  }
}

export function describeChanges(changes: RosterChanges): string {
  const lines = Object.entries(changes).map(([table, { added, changed, retired }]) => {
    const counts = Object.entries({ added, changed, retired }).map(([verb, ids]) => {
      const list = ids.slice(0, IDS_SHOWN).map(tidy).join(', ') + (ids[IDS_SHOWN] ? ', …' : '');
      return `${ids.length} ${verb}${list && ` (${list})`}`;
    });
    return `${LABELS[table as TableName]}: ${counts.join(', ')}`;
  });
  return lines.join('\n');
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
  refuseLostZeros(table, [...leftOver.keys()], new Set(changes.added));
  for (const row of leftOver.values()) {
    if (row['retired']) continue;
    retire.run(row.id);
    changes.retired.push(row.id);
  }
  return changes;
}

function refuseLostZeros(table: TableName, leftOver: string[], added: Set<string>): void {
  const faults = leftOver.flatMap((id) => {
    const bare = /^0+(\d+)$/.exec(id)?.[1] ?? '';
    const fault = `id "${bare}" was "${id}", so a spreadsheet has dropped its zeros`;
    return added.has(bare) ? `${LABELS[table]}: ${fault}; ${RETYPE_AS_TEXT}` : [];
  });
  if (faults.length > 0) throw refusal(faults);
}

function storedRows(database: Database, table: TableName): StoredRow[] {
  return database.prepare<[], StoredRow>(`SELECT * FROM ${table}`).all();
}

/** Records on devices refer to an id as it was first spelled, so a change of case keeps that. */
function storedSpelling(stored: StoredRow[]): (id: string) => string {
  const spellings = new Map(stored.map(({ id }) => [tidy(id).toLowerCase(), id]));
  return (id) => spellings.get(id.toLowerCase()) ?? id;
}

function toStored(row: Record<string, unknown>): StoredRow {
  const entries = Object.entries(row).map(([name, value]) => {
    if (typeof value === 'boolean') return [name, Number(value)];
    return [name, Array.isArray(value) ? JSON.stringify(value) : value];
  });
  return Object.fromEntries(entries) as StoredRow;
}
