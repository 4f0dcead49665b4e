import type { DeviceRecord, Feedback, Narrative, Observation, Plan, Summary } from './observation';
import { surnameMatches } from './names';
import type { EncounterType, Observer, Rotation } from './roster';
import { COMMENT_LIMIT, FEEDBACK_LIMIT, lengthFault, PLAN_LIMIT } from './text-limits';

/**
 * A step in a record's life. One that does not apply returns the record itself, which is how a
 * stale tab or a late reply fails to move it backwards.
 */
export type Change = (record: DeviceRecord) => DeviceRecord;

export type ObserverInput = Feedback & Pick<Observation, 'observerAttested'>;

export interface Encounter {
  readonly rotation: Rotation;
  readonly encounterType: EncounterType;
  readonly observer: Observer;
}

export const SURNAME_TRIES = 3;

const BLANK: Narrative = {
  wentWell: '',
  toImprove: '',
  domainComments: {},
  actionPlan: '',
  planTargetDate: null,
};

export function isLocked(record: DeviceRecord): boolean {
  return record.status === 'Draft' && record.open === true;
}

export function needsAnotherObserver(record: DeviceRecord): boolean {
  return record.surnameMismatches >= SURNAME_TRIES;
}

export function awaitsPlan({ status }: Summary): boolean {
  return status === 'FeedbackGiven' || status === 'Rejected';
}

export function isPlanOpen(record: DeviceRecord): boolean {
  return awaitsPlan(record) && record.open === true;
}

/** Still the learner's to resume or delete: neither with the service nor on its way there. */
export function isUnfinished(summary: Summary): boolean {
  return summary.status === 'Draft' || awaitsPlan(summary);
}

export function startDraft(
  id: string,
  learnerId: string,
  { rotation, encounterType, observer }: Encounter,
  now: Date,
): DeviceRecord {
  return {
    ...BLANK,
    ...authoredBy(observer),
    id,
    learnerId,
    status: 'Draft',
    rotationId: rotation.id,
    rotationName: rotation.name,
    encounterTypeId: encounterType.id,
    encounterTypeName: encounterType.name,
    attestedAt: null,
    createdAt: now.toISOString(),
    submittedAt: null,
    serverError: null,
    open: true,
  };
}

export const resume: Change = when((record) => isUnfinished(record) && !record.open, {
  open: true,
});

export const cancelObserverMode: Change = when(isLocked, {
  open: undefined,
  observerAttested: false,
});

export const leavePlan: Change = when(isPlanOpen, { open: undefined });

export function writeFeedback(input: Partial<ObserverInput>): Change {
  return when(isLocked, input);
}

/** With complete feedback, either confirms its author or counts a mismatch. */
export function handBack(typedSurname: string, now: Date): Change {
  return (record) => {
    if (!isLocked(record) || needsAnotherObserver(record) || !typedSurname.trim()) return record;
    if (!surnameMatches(record.observerSurname, typedSurname)) {
      const counted = { ...record, surnameMismatches: record.surnameMismatches + 1 };
      return needsAnotherObserver(counted) ? { ...counted, observerAttested: false } : counted;
    }
    if (!feedbackIsComplete(record)) return record;
    return { ...record, status: 'FeedbackGiven', attestedAt: now.toISOString() };
  };
}

export function replaceObserver(observer: Observer): Change {
  return when(
    (record) =>
      isLocked(record) && needsAnotherObserver(record) && record.observerId !== observer.id,
    authoredBy(observer),
  );
}

export function writePlan(plan: Partial<Plan>): Change {
  return when(awaitsPlan, plan);
}

export const queue: Change = when(
  (record) => awaitsPlan(record) && lengthFault(record.actionPlan, PLAN_LIMIT) === null,
  { status: 'Queued', serverError: null, open: undefined },
);

export function reject(serverError: string): Change {
  return when(({ status }) => status === 'Queued', { status: 'Rejected', serverError });
}

/** The service holds the text from here on, so the record shrinks and fits a full device. */
export function acknowledge(stored: Observation): Change {
  return when(({ status }) => status !== 'Submitted', { ...stored, ...BLANK, open: undefined });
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

function authoredBy(
  observer: Observer,
): Pick<DeviceRecord, `observer${'Id' | 'Name' | 'Surname' | 'Attested'}` | 'surnameMismatches'> {
  return {
    observerId: observer.id,
    observerName: observer.fullName,
    observerSurname: observer.surname,
    observerAttested: false,
    surnameMismatches: 0,
  };
}

function feedbackIsComplete(record: DeviceRecord): boolean {
  const faults = [
    lengthFault(record.wentWell, FEEDBACK_LIMIT),
    lengthFault(record.toImprove, FEEDBACK_LIMIT),
    ...Object.values(record.domainComments).map((text) => lengthFault(text, COMMENT_LIMIT)),
  ];
  return record.observerAttested && faults.every((fault) => fault === null);
}
