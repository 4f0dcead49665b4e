import type { Database } from '../database/database';
import { shortList } from './findings';

const WARNINGS = `
  SELECT id || ' is active but has no observers' FROM rotations
  WHERE active AND NOT retired AND id NOT IN (SELECT rotationId FROM rotationObservers)
  UNION
  SELECT id || ' is active but has no encounter types' FROM rotations
  WHERE active AND NOT retired
    AND id NOT IN (SELECT value FROM encounterTypes t, json_each(rotationIds) WHERE NOT t.retired)
  UNION
  SELECT format('%s share a rotation as "%s, %s"; tell them apart in fullName',
    group_concat(id, ' and ' ORDER BY id), min(fullName), role)
  FROM rotationObservers JOIN observers ON id = observerId
  GROUP BY rotationId, lower(fullName), role HAVING count(*) > 1`;

/** What a roster may hold, but would leave a learner stuck or guessing. */
export function rosterWarnings(database: Database): string[] {
  return shortList(database.prepare<[], string>(WARNINGS).pluck().all());
}
