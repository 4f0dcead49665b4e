import * as v from 'valibot';
import type { Copy, DeviceRecord, Feedback, Observation, Plan, Summary } from './observation';
import { LOST } from './refusals';
import type { EncounterType, Observer, Rotation } from './roster';
import { surnameMatches } from './surname';
import { ActionPlan, CompleteFeedback } from './text-limits';

/**
 * A step in a record's life. One that does not apply returns the record itself, which is how a
 * stale tab or a late reply fails to move it backwards.
 */
export type Change = (record: DeviceRecord) => DeviceRecord;

export type ObserverInput = Feedback & Pick<Observation, 'observerAttested'>;
type ObserverNames = Pick<DeviceRecord, 'observerId' | 'observerName' | 'observerSurname'>;

export interface Encounter {
  readonly rotation: Rotation;
  readonly encounterType: EncounterType;
  readonly observer: Observer;
}

export const SURNAME_TRIES = 3;

const BLANK: Feedback & Plan = {
  wentWell: '',
  toImprove: '',
  domainComments: {},
  actionPlan: '',
  planTargetDate: null,
};

const UNSIGNED = { observerAttested: false, surnameMismatches: 0 };

const NOT_IN_SUMMARY: Omit<DeviceRecord, Exclude<keyof Summary, 'observerId'>> = {
  ...BLANK,
  ...UNSIGNED,
  learnerId: '',
  encounterTypeId: '',
  observerId: '',
  observerSurname: '',
  attestedAt: null,
  serverError: null,
};

export function isLocked(record: DeviceRecord): boolean {
  return record.status === 'Draft' && record.open === true;
}

export function needsAnotherObserver(record: DeviceRecord): boolean {
  return record.surnameMismatches >= SURNAME_TRIES;
}

export function isLost({ serverError }: DeviceRecord): boolean {
  return serverError === LOST;
}

export function awaitsPlan(record: DeviceRecord): boolean {
  return record.status === 'FeedbackGiven' || (record.status === 'Rejected' && !isLost(record));
}

export function isPlanOpen(record: DeviceRecord): boolean {
  return awaitsPlan(record) && record.open === true;
}

/** Still the learner's to resume or delete: neither with the service nor on its way there. */
export function isUnfinished({ status }: Summary): boolean {
  return status !== 'Queued' && status !== 'Submitted';
}

export function startDraft(
  id: string,
  learnerId: string,
  { rotation, encounterType, observer }: Encounter,
  now: Date,
): DeviceRecord {
  return {
    ...NOT_IN_SUMMARY,
    ...namesOf(observer),
    id,
    learnerId,
    status: 'Draft',
    rotationId: rotation.id,
    rotationName: rotation.name,
    encounterTypeId: encounterType.id,
    encounterTypeName: encounterType.name,
    createdAt: now.toISOString(),
    submittedAt: null,
    open: true,
  };
}

export const resume: Change = when((record) => isUnfinished(record) && !record.open, {
  open: true,
  surnameMismatches: 0,
});

export const cancelObserverMode: Change = when(isLocked, { open: undefined, ...UNSIGNED });

export const leavePlan: Change = when(isPlanOpen, { open: undefined });

export function writeFeedback(input: Partial<ObserverInput>): Change {
  return when(isLocked, input);
}

/** With complete feedback, either confirms its author or counts a mismatch. */
export function handBack(typed: string, now: Date): Change {
  return (record) => {
    const ready = isLocked(record) && !needsAnotherObserver(record) && typed.trim() !== '';
    if (!ready || !v.is(CompleteFeedback, record)) return record;
    if (surnameMatches({ surname: record.observerSurname, fullName: record.observerName }, typed)) {
      return { ...record, status: 'FeedbackGiven', attestedAt: now.toISOString() };
    }
    const counted = { ...record, surnameMismatches: record.surnameMismatches + 1 };
    return needsAnotherObserver(counted) ? { ...counted, observerAttested: false } : counted;
  };
}

/** Until it is signed, a record follows the roster's spelling of its observer. */
export function respellObserver(observer: Observer): Change {
  // A needless write could overwrite what another tab is typing, since tabs share no lock.
  const differs = ({ observerName, observerSurname }: DeviceRecord): boolean =>
    observerName !== observer.fullName || observerSurname !== observer.surname;
  return when(
    (one) => one.status === 'Draft' && one.observerId === observer.id && differs(one),
    namesOf(observer),
  );
}

export const tryAfresh: Change = when(isLocked, UNSIGNED);

export function replaceObserver(observer: Observer): Change {
  return when(isLocked, { ...namesOf(observer), ...UNSIGNED });
}

export function writePlan(plan: Partial<Plan>): Change {
  return when(awaitsPlan, plan);
}

export const queue: Change = when(
  (record) => awaitsPlan(record) && v.is(ActionPlan, record.actionPlan),
  { status: 'Queued', serverError: null, open: undefined },
);

export function reject(serverError: string): Change {
  return when(({ status }) => status === 'Queued', { status: 'Rejected', serverError });
}

/** The service holds the text from here on, so the record shrinks and fits a full device. */
export function acknowledge(stored: Observation): Change {
  return when(({ status }) => status !== 'Submitted', { ...stored, ...BLANK, open: undefined });
}

/** The service has lost a record that it had accepted. A whole copy is queued again, as it was. */
export function recall(
  summary: Summary,
  receipt: DeviceRecord | null,
  copy: Copy | null,
): DeviceRecord {
  if (receipt && receipt.status !== 'Submitted') return receipt;
  const record = { ...NOT_IN_SUMMARY, ...summary, ...receipt, ...copy };
  return copy && record.attestedAt
    ? { ...record, status: 'Queued' }
    : { ...record, status: 'Rejected', serverError: LOST };
}

/** What the service makes of a record that it accepts. */
export function accept(
  record: Omit<Observation, 'status' | 'submittedAt' | 'serverError'>,
  now: Date,
): Observation {
  return { ...record, status: 'Submitted', submittedAt: now.toISOString(), serverError: null };
}

function when(applies: (record: DeviceRecord) => boolean, patch: Partial<DeviceRecord>): Change {
  return (record) => (applies(record) ? { ...record, ...patch } : record);
}

function namesOf({ id, fullName, surname }: Observer): ObserverNames {
  return { observerId: id, observerName: fullName, observerSurname: surname };
}
