import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const WENT_WELL = 'Open questions first, then a clear summary back to the patient.';
export const TO_IMPROVE = 'Ask about allergies before you move on to the medication list.';
export const PLAN = 'Use a fixed order for the drug history on my next three admissions.';

/** A record that the sample roster's first learner may submit. */
export function observation(changes = {}) {
  return {
    id: randomUUID(),
    learnerId: 's1001',
    rotationId: 'med-1',
    encounterTypeId: 'med-history',
    observerId: 'obs-01',
    status: 'Queued',
    wentWell: WENT_WELL,
    toImprove: TO_IMPROVE,
    domainComments: {},
    observerAttested: true,
    attestedAt: '2027-01-12T10:05:00.000Z',
    actionPlan: PLAN,
    planTargetDate: null,
    createdAt: '2027-01-12T10:00:00.000Z',
    submittedAt: null,
    serverError: null,
    ...changes,
  };
}

export class Scratch {
  readonly path = mkdtempSync(join(tmpdir(), 'clinical-feedback-'));

  /** A copy of the sample roster. Each edit maps a file's text, less its byte-order mark, to new. */
  roster(edits = {}) {
    const folder = mkdtempSync(join(this.path, 'roster-'));
    cpSync('sample-roster', folder, { recursive: true });
    for (const [file, edit] of Object.entries(edits)) {
      const path = join(folder, file);
      writeFileSync(path, edit(new TextDecoder().decode(readFileSync(path))));
    }
    return folder;
  }

  remove() {
    rmSync(this.path, { recursive: true, force: true });
  }
}

export const withoutRow = (id) => (text) => text.replace(new RegExp(`^${id},.*\n`, 'm'), '');

/** Rows for learners.csv, with the ids l0, l1 and so on. */
export const classmates = (count, rotationId = 'med-1', prefix = 'l') =>
  Array.from({ length: count }, (_, n) => `${prefix}${n},Learner ${n},3,${rotationId}\n`).join('');
