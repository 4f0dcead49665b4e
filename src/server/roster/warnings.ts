import { today } from '../../rules';
import type { Database } from '../database/database';
import type { RosterChanges } from './changes';
import { shortList } from './findings';
import { tidy } from './sheet';

const LEARNERS_STUCK = `
  SELECT id || ' is active but has no observers' FROM rotations
  WHERE active AND NOT retired AND id NOT IN (SELECT rotationId FROM rotationObservers)
  UNION
  SELECT id || ' is active but has no encounter types' FROM rotations
  WHERE active AND NOT retired
    AND id NOT IN (SELECT value FROM encounterTypes t, json_each(rotationIds) WHERE NOT t.retired)
  UNION
  SELECT format('%s is %s, but runs from %s to %s; check its column active',
    id, iif(active, 'active', 'not active'), startDate, endDate)
  FROM rotations WHERE NOT retired AND active != (? BETWEEN startDate AND endDate)
  UNION
  SELECT format('%s share a rotation as "%s, %s"; tell them apart in fullName',
    group_concat(id, ' and ' ORDER BY id), min(fullName), role)
  FROM rotationObservers JOIN observers ON id = observerId
  GROUP BY rotationId, lower(fullName), role HAVING count(*) > 1`;

const COUNTS_HIDDEN = `
  SELECT format('%s (%s) is no longer on %s, so %d %s there will not show in Progress or on Home',
    l.id, displayName, document ->> 'rotationId',
    count(*), iif(count(*) = 1, 'observation', 'observations'))
  FROM learners l JOIN observations ON learnerId = l.id
  WHERE l.id IN (SELECT value FROM json_each(?))
    AND (retired OR document ->> 'rotationId' NOT IN (SELECT value FROM json_each(l.rotationIds)))
  GROUP BY l.id, document ->> 'rotationId'`;

/** What an import may do, but would leave a learner stuck or guessing. */
export function rosterWarnings(database: Database, { learners }: RosterChanges): string[] {
  const ask = (query: string, parameter: string): string[] =>
    database.prepare<[string], string>(query).pluck().all(parameter).map(tidy);
  const moved = JSON.stringify([...learners.changed, ...learners.retired]);
  return [...shortList(ask(LEARNERS_STUCK, today())), ...shortList(ask(COUNTS_HIDDEN, moved))];
}
