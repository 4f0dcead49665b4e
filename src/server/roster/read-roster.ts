import { join } from 'node:path';
import * as v from 'valibot';
import { DOMAINS, EncounterType, Observer, ROLES, Rotation, User } from '../../rules/roster';
import { UserError } from '../user-error';
import * as cell from './cells';
import { learnerIdFrom } from './learner-id';
import { readSheet, ReportFault } from './sheet';

export interface Learner extends User {
  readonly rotationIds: string[];
}

export interface Roster {
  readonly rotations: Rotation[];
  readonly encounterTypes: EncounterType[];
  readonly observers: Observer[];
  readonly learners: Learner[];
}

interface Table<Row> {
  readonly rows: Row[];
  /** Every id in the file in lower case, also from rows with a fault. */
  readonly ids: ReadonlyMap<string, number>;
}

const RotationRow = v.pipe(
  v.object({
    id: cell.rotationId,
    name: cell.text,
    isCore: cell.flag,
    requiredCount: cell.wholeNumber,
    active: cell.flag,
    startDate: cell.day,
    endDate: cell.day,
  }),
  v.forward(
    v.check(({ startDate, endDate }) => startDate <= endDate, 'is before startDate'),
    ['endDate'],
  ),
);

/** Reads the four files of a roster, or throws with every fault in them. */
export function readRoster(directory: string): Roster {
  const faults: string[] = [];
  const read = <Row>(file: string, shape: RowShape<Row>): Table<Row> =>
    readTable(join(directory, file), shape, (line, cause) =>
      faults.push(`${file}${line === null ? '' : `, line ${line}`}: ${cause}`),
    );

  const rotations = read('rotations.csv', RotationRow);
  // If that file is unreadable, a fault for each mention of a rotation would bury the cause.
  const isUnknown = (id: string): boolean =>
    rotations.ids.size > 0 && !rotations.ids.has(id.toLowerCase());
  const rotationId = v.pipe(
    cell.text,
    v.check((id) => !isUnknown(id), 'is not in rotations.csv'),
  );
  const rotationIds = v.pipe(
    cell.idList,
    v.check(
      (ids) => !ids.some(isUnknown),
      ({ input }) => `names a rotation not in rotations.csv: ${input.filter(isUnknown).join(', ')}`,
    ),
  );

  const encounterTypes = read(
    'encounter-types.csv',
    v.object({ id: cell.text, rotationId, name: cell.text, domain: cell.oneOf(DOMAINS) }),
  );
  const observers = read(
    'observers.csv',
    v.object({
      id: cell.text,
      fullName: cell.text,
      surname: cell.surname,
      role: cell.oneOf(ROLES),
      rotationIds,
    }),
  );
  const learners = read(
    'learners.csv',
    v.object({
      id: v.pipe(cell.text, v.transform(learnerIdFrom)),
      displayName: cell.text,
      programmeYear: cell.wholeNumber,
      rotationIds,
    }),
  );

  if (faults.length > 0) throw new UserError([...faults, 'Nothing was imported.'].join('\n'));
  return {
    rotations: rotations.rows,
    encounterTypes: encounterTypes.rows,
    observers: observers.rows,
    learners: learners.rows,
  };
}

type RowShape<Row> = v.GenericSchema<unknown, Row> & { readonly entries: v.ObjectEntries };

function readTable<Row>(path: string, shape: RowShape<Row>, report: ReportFault): Table<Row> {
  const rows: Row[] = [];
  const ids = new Map<string, number>();
  for (const { line, cells } of readSheet(path, Object.keys(shape.entries), report)) {
    const id = v.safeParse(cell.text, cells['id']);
    if (id.success) {
      const firstLine = ids.get(id.output.toLowerCase());
      if (firstLine) report(line, `id ${quote(id.output)} is already on line ${firstLine}`);
      else ids.set(id.output.toLowerCase(), line);
    }

    const row = v.safeParse(shape, cells, { abortPipeEarly: true });
    if (row.success) rows.push(row.output);
    for (const issue of row.issues ?? []) {
      const column = v.getDotPath(issue) ?? '';
      const value = cells[column];
      report(line, value ? `${column} ${quote(value)} ${issue.message}` : `${column} is empty`);
    }
  }
  return { rows, ids };
}

/** JSON's quoting keeps a cell's line breaks and control codes from acting on the terminal. */
function quote(value: string): string {
  return JSON.stringify(value.length > 60 ? `${value.slice(0, 60)}…` : value);
}
