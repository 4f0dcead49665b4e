import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Observation } from '../../rules/observation';
import { DOMAINS } from '../../rules/roster';
import type { Database } from '../database/database';

const COLUMNS = [
  'id',
  'submittedAt',
  'learnerId',
  'learnerName',
  'rotationId',
  'rotationName',
  'encounterTypeId',
  'encounterTypeName',
  'observerId',
  'observerName',
  'wentWell',
  'toImprove',
  ...DOMAINS.map((domain) => ({ key: `domainComments.${domain}`, header: `${domain}Comment` })),
  'actionPlan',
  'planTargetDate',
  'observerAttested',
  'attestedAt',
  'createdAt',
];

/** Streams every observation as CSV for Excel, oldest first. */
export async function exportObservations(database: Database, output: Writable): Promise<void> {
  const csv = stringify({
    bom: true,
    header: true,
    columns: COLUMNS,
    cast: { boolean: String },
    escape_formulas: true,
    // Where Excel splits on semicolons, an unquoted one could start a cell with a formula.
    quoted_string: true,
    record_delimiter: 'windows',
  });
  await pipeline(rowsOf(database), csv, output);
}

function* rowsOf(database: Database): Generator<Observation & { learnerName: string }> {
  const rows = database.prepare<[], { document: string; displayName: string }>(`
    SELECT document, displayName
    FROM observations CROSS JOIN learners ON learners.id = learnerId
    ORDER BY observations.rowid`);
  for (const { document, displayName } of rows.iterate()) {
    yield { ...(JSON.parse(document) as Observation), learnerName: displayName };
  }
}
