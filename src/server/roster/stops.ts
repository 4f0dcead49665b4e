// What an import may not do to the stored roster, or not without --force.
import { couldBeOnePerson, showsSurname } from '../../rules';
import { RETYPE_AS_TEXT } from './cells';
import {
  describeChanges,
  LABELS,
  RosterChanges,
  Snapshot,
  StoredRow,
  TableName,
  TABLES,
} from './changes';
import { refusal, shortList } from './findings';
import { tidy } from './sheet';

export interface Import {
  readonly before: Snapshot;
  readonly after: Snapshot;
  readonly changes: RosterChanges;
}

const PEOPLE = ['observers', 'learners'] as const;
const USUAL_DEPARTURES = 10;
const USUAL_SHARE_OF_ACTIVE = 1 / 5;

export function refuseUnusableIds({ before, after, changes }: Import): void {
  const withSlash = changes.rotations.added.filter(
    (id) => id.includes('/') && !before.rotations.has(id),
  );
  const faults = withSlash.map(
    (id) => `Rotations: id "${id}" has a slash, which some proxies turn away; use a hyphen`,
  );
  for (const table of TABLES) {
    const added = new Set(changes[table].added);
    for (const { id, retired } of after[table].values()) {
      const bare = /^0+(\d+)$/.exec(id)?.[1] ?? '';
      const fault = `id "${bare}" was "${id}", so a spreadsheet has dropped its zeros`;
      if (retired && added.has(bare)) faults.push(`${LABELS[table]}: ${fault}; ${RETYPE_AS_TEXT}`);
    }
  }
  if (faults.length > 0) throw refusal(faults);
}

export function stopIfDoubtful(proposed: Import): void {
  const doubts = [
    ...PEOPLE.flatMap((table) => massRetirement(proposed, table)),
    ...TABLES.flatMap((table) => reformattedIds(proposed, table)),
    ...PEOPLE.flatMap((table) => reusedIds(proposed, table)),
    ...strangeSurnames(proposed),
  ];
  if (doubts.length === 0) return;
  const summary = [
    ...shortList(doubts),
    describeChanges(proposed.changes),
    'If that is what you mean, import again with --force.',
  ];
  throw refusal([summary.join('\n')]);
}

function massRetirement({ before, after, changes }: Import, table: TableName): string[] {
  // A new block may start in the same import that ends the last.
  const isActive = (id: string): boolean =>
    Boolean(before.rotations.get(id)?.['active'] || after.rotations.get(id)?.['active']);
  const canWork = (row?: StoredRow): boolean =>
    !row?.['retired'] && (JSON.parse(String(row?.['rotationIds'])) as string[]).some(isActive);
  const active = [...before[table].values()].filter(canWork).map(({ id }) => id);
  const leaving = active.filter((id) => !canWork(after[table].get(id)));
  if (new Set([...leaving, ...changes[table].retired]).size <= USUAL_DEPARTURES) return [];
  if (leaving.length <= active.length * USUAL_SHARE_OF_ACTIVE) return [];
  return [
    `This would cut off or retire ${leaving.length} of the ${active.length} ${table} on active rotations.`,
  ];
}

/** A number format makes u0456 of the id 456. */
function reformattedIds({ before, after, changes }: Import, table: TableName): string[] {
  const numbers = new Set(changes[table].retired.filter((id) => /^\d+$/.test(id)));
  const numberByName = new Map([...numbers].map((id) => [nameOf(before[table].get(id)), id]));
  return changes[table].added.flatMap((id) => {
    const digits = id.replace(/\D/g, '').replace(/^0+/, '');
    const old = numbers.has(digits) ? digits : numberByName.get(nameOf(after[table].get(id)));
    if (!old || !digits.includes(old)) return [];
    return `${LABELS[table]}: id "${old}" now reads "${id}", and its observations would not follow. To keep the old id, clear the cell's number format.`;
  });
}

function reusedIds({ before, after, changes }: Import, table: TableName): string[] {
  return [...changes[table].changed, ...changes[table].added].flatMap((id) => {
    const was = nameOf(before[table].get(id));
    const now = nameOf(after[table].get(id));
    // A learner who has returned after a restore goes by their id.
    if (!was || was === id || couldBeOnePerson(was, now)) return [];
    return `${LABELS[table]}: id "${tidy(id)}" was ${was} and would be ${now}. Give another person a new id.`;
  });
}

function strangeSurnames({ after, changes }: Import): string[] {
  return [...changes.observers.changed, ...changes.observers.added].flatMap((id) => {
    const row = after.observers.get(id);
    const names = { fullName: nameOf(row), surname: String(row?.['surname']) };
    if (showsSurname(names)) return [];
    return `Observers: id "${tidy(id)}" would show as ${names.fullName} but have to type ${names.surname}. Check its surname.`;
  });
}

function nameOf(row?: StoredRow): string {
  return tidy(String(row?.['fullName'] ?? row?.['displayName'] ?? row?.['name'] ?? ''));
}
