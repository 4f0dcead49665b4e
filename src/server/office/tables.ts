import { DOMAINS, Observation, progressOf } from '../../rules';
import type { Database } from '../database/database';
import { RosterQueries } from '../roster/roster-queries';

export interface Table {
  readonly name: string;
  readonly headers: string[];
  readonly rowsIn: (database: Database) => Iterable<Record<string, unknown>>;
}

/** A row for each current learner and assigned rotation, also where nothing was submitted. */
export const PROGRESS: Table = {
  name: 'Progress',
  headers: [
    ...['learnerId', 'learnerName', 'programmeYear', 'rotationId', 'rotationName'],
    ...['startDate', 'endDate', 'completed', 'required', 'complete'],
  ],
  *rowsIn(database) {
    const roster = new RosterQueries(database);
    const query = database.prepare('SELECT document FROM observations WHERE learnerId = ?').pluck();
    for (const { id, displayName, programmeYear } of roster.learners()) {
      const learner = { learnerId: id, learnerName: displayName, programmeYear };
      const history = query.all(id).map((json) => JSON.parse(json as string) as Observation);
      for (const rotation of roster.rotationsOf(id)) {
        const progress = progressOf(rotation, history);
        yield { ...learner, ...rotation, rotationName: rotation.name, ...progress };
      }
    }
  },
};

/** Every observation, oldest first. */
export const OBSERVATIONS: Table = {
  name: 'Observations',
  headers: [
    ...['id', 'submittedAt', 'learnerId', 'learnerName', 'rotationId', 'rotationName'],
    ...['encounterTypeId', 'encounterTypeName', 'encounterDomain'],
    ...['observerId', 'observerName', 'observerRole'],
    ...['wentWell', 'toImprove', ...DOMAINS.map((domain) => `${domain}Comment`)],
    ...['actionPlan', 'planTargetDate', 'observerAttested', 'attestedAt', 'createdAt'],
  ],
  *rowsIn(database) {
    const query = database.prepare<[], { document: string }>(`
      SELECT document, displayName AS learnerName, role AS observerRole, domain AS encounterDomain
      FROM observations CROSS JOIN learners ON learners.id = learnerId
      LEFT JOIN observers ON observers.id = document ->> 'observerId'
      LEFT JOIN encounterTypes ON encounterTypes.id = document ->> 'encounterTypeId'
      ORDER BY observations.rowid`);
    for (const { document, ...fromRoster } of query.iterate()) {
      const record = JSON.parse(document) as Observation;
      const comments = DOMAINS.map((key) => [`${key}Comment`, record.domainComments[key]] as const);
      yield Object.assign(fromRoster, record, Object.fromEntries(comments));
    }
  },
};
