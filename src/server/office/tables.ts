import { DOMAINS, Observation, progressOf } from '../../rules';
import type { Database } from '../database/database';
import { findObservations } from '../observations/stored-observations';
import { RosterQueries } from '../roster/roster-queries';

/** How the workbook shows each kind of column. Widths are in characters. */
export const FORMATS = {
  code: { width: 19, numFmt: '@' },
  name: { width: 25, numFmt: '@' },
  sentence: { width: 45, numFmt: '@' },
  paragraph: { width: 80, numFmt: '@' },
  value: { width: 19, numFmt: 'General' },
  day: { width: 19, numFmt: 'yyyy-mm-dd' },
  instant: { width: 25, numFmt: 'yyyy-mm-dd hh:mm "UTC"' },
};
export type Format = keyof typeof FORMATS;

export interface Table {
  readonly name: string;
  readonly columns: Readonly<Record<string, Format>>;
  readonly rowsIn: (database: Database) => Iterable<Record<string, unknown>>;
}

/** A row for each current learner and assigned rotation, also where nothing was submitted. */
export const PROGRESS: Table = {
  name: 'Progress',
  columns: {
    learnerId: 'code',
    learnerName: 'name',
    programmeYear: 'value',
    rotationId: 'code',
    rotationName: 'name',
    startDate: 'day',
    endDate: 'day',
    completed: 'value',
    required: 'value',
    complete: 'value',
  },
  *rowsIn(database) {
    const roster = new RosterQueries(database);
    for (const { id, displayName, programmeYear } of roster.learners()) {
      const learner = { learnerId: id, learnerName: displayName, programmeYear };
      const history = findObservations(database, 'learnerId = ?', id);
      for (const rotation of roster.rotationsOf(id)) {
        const progress = progressOf(rotation, history);
        yield { ...learner, ...rotation, rotationName: rotation.name, ...progress };
      }
    }
  },
};

/** Every observation, in the order of arrival. */
export const OBSERVATIONS: Table = {
  name: 'Observations',
  columns: {
    id: 'sentence',
    submittedAt: 'instant',
    learnerId: 'code',
    learnerName: 'name',
    rotationId: 'code',
    rotationName: 'name',
    encounterTypeId: 'code',
    encounterTypeName: 'name',
    encounterDomain: 'code',
    observerId: 'code',
    observerName: 'name',
    observerRole: 'code',
    wentWell: 'paragraph',
    toImprove: 'paragraph',
    historyComment: 'sentence',
    examinationComment: 'sentence',
    procedureComment: 'sentence',
    communicationComment: 'sentence',
    criticalAppraisalComment: 'sentence',
    otherComment: 'sentence',
    actionPlan: 'sentence',
    planTargetDate: 'day',
    observerAttested: 'value',
    attestedAt: 'instant',
    createdAt: 'instant',
  },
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
