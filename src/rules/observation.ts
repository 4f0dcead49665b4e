import * as v from 'valibot';
import { DOMAINS } from './roster';

export const STATUSES = ['Draft', 'FeedbackGiven', 'Queued', 'Submitted', 'Rejected'] as const;
export type Status = (typeof STATUSES)[number];

/** Enough to list and count an observation. The names keep it readable after a roster change. */
export const Summary = v.object({
  id: v.string(),
  status: v.picklist(STATUSES),
  rotationId: v.string(),
  rotationName: v.string(),
  encounterTypeName: v.string(),
  /** Missing from a history that release 1.0 stored. */
  observerId: v.optional(v.string()),
  observerName: v.string(),
  createdAt: v.string(),
  submittedAt: v.nullable(v.string()),
  /** Shows the service, after a restore, that it had accepted this record. */
  seal: v.optional(v.string()),
});
export type Summary = v.InferOutput<typeof Summary>;

const Feedback = v.object({
  wentWell: v.string(),
  toImprove: v.string(),
  domainComments: v.record(v.picklist(DOMAINS), v.string()),
});
export type Feedback = v.InferOutput<typeof Feedback>;

const Plan = v.object({ actionPlan: v.string(), planTargetDate: v.nullable(v.string()) });
export type Plan = v.InferOutput<typeof Plan>;

/** All that the observer and the learner wrote. */
export const Narrative = v.object({ ...Feedback.entries, ...Plan.entries });
export type Narrative = v.InferOutput<typeof Narrative>;

export const Observation = v.object({
  ...Summary.entries,
  ...Narrative.entries,
  learnerId: v.string(),
  encounterTypeId: v.string(),
  observerId: v.string(),
  observerAttested: v.boolean(),
  attestedAt: v.nullable(v.string()),
  serverError: v.nullable(v.string()),
});
export type Observation = v.InferOutput<typeof Observation>;

/** The device's copy of a submitted observation. Release 1.0 kept only the text. */
export const Copy = v.object({ ...v.partial(Observation).entries, ...Narrative.entries });
export type Copy = v.InferOutput<typeof Copy>;

/** An observation as the device keeps it. */
export const DeviceRecord = v.object({
  ...Observation.entries,
  observerSurname: v.string(),
  surnameMismatches: v.number(),
  /**
   * Someone is writing in it, so a relaunch returns to it. On a Draft this is Observer Mode's
   * lock, which lives in the record so that one write changes both status and lock. Closing
   * removes it, so that the write fits even on a full device.
   */
  open: v.optional(v.literal(true)),
});
export type DeviceRecord = v.InferOutput<typeof DeviceRecord>;
