import * as v from 'valibot';
import { DOMAINS, EncounterType, foldName, Observer, ROLES, Rotation, User } from '../../rules';
import * as cell from './cells';
import { dateOrderOf } from './date-spellings';
import { refusal } from './findings';
import { learnerIdFrom } from './learner-id';
import type { RosterSource, SheetRow } from './sheet';
import { RowShape, TableReader } from './table-reader';

type OnRotations<T> = Omit<T, 'rotationId'> & { readonly rotationIds: string[] };

export interface Roster {
  readonly rotations: Rotation[];
  readonly encounterTypes: OnRotations<EncounterType>[];
  readonly observers: Observer[];
  readonly learners: OnRotations<User>[];
}

/** Reads the four sheets of a roster, or throws with their faults. */
export function readRoster(source: RosterSource): Roster {
  const reader = new TableReader(source);
  const rotationRows = [...reader.rows('rotations', rotationShape([]))];
  for (const { cells } of rotationRows) reader.rotationIds.add(cells['id']?.toLowerCase());
  const rotationIds = cell.rotationList(reader.rotationIds, source.labelOf('rotations'));
  const { id, text: name, personName } = cell;

  const rotationId = v.pipe(rotationIds, v.nonEmpty('names no rotation'));
  const encounterType = v.pipe(
    v.object({ id, rotationId, name, domain: cell.oneOf(DOMAINS) }),
    v.transform(({ rotationId, ...type }) => ({ ...type, rotationIds: rotationId })),
  );
  const role = cell.oneOf(ROLES);
  const observer = v.pipe(
    v.object({ id, fullName: personName, surname: cell.textOrEmpty, role, rotationIds }),
    v.transform((row) => ({ ...row, surname: row.surname || ifOneWord(row.fullName) })),
    v.forward(
      v.check(
        ({ surname }) => /\p{L}/u.test(foldName(surname)),
        'has no letters for the observer to type',
      ),
      ['surname'],
    ),
  );
  const learner = v.object({
    id: v.pipe(id, v.transform(learnerIdFrom)),
    displayName: personName,
    programmeYear: cell.wholeNumber,
    rotationIds,
  });

  const roster = {
    rotations: reader.read('rotations', rotationShape(rotationRows), rotationRows),
    encounterTypes: reader.read('encounter-types', encounterType),
    observers: reader.read('observers', observer),
    learners: reader.read('learners', learner),
  };
  if (reader.faultCount > 0) throw refusal(reader.faults, reader.faultCount);
  return roster;
}

const ifOneWord = (name: string): string => (name.includes(' ') ? '' : name);

/** How a date reads depends on the sheet's other dates. */
function rotationShape(rows: SheetRow[]): RowShape<Rotation> {
  const dates = rows.flatMap(({ cells }) => [cells['startDate'] ?? '', cells['endDate'] ?? '']);
  const day = cell.day(dateOrderOf(dates));
  return v.pipe(
    v.object({
      id: cell.rotationId,
      name: cell.text,
      isCore: cell.flag,
      requiredCount: cell.wholeNumber,
      active: cell.flag,
      startDate: day,
      endDate: day,
    }),
    v.forward(
      v.check(({ startDate, endDate }) => startDate <= endDate, 'is before startDate'),
      ['endDate'],
    ),
  );
}
