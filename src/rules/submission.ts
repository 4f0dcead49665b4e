import * as v from 'valibot';
import { isDay } from './days';
import { STATUSES } from './observation';
import { DOMAINS } from './roster';
import { COMMENT_LIMIT, FEEDBACK_LIMIT, lengthFault, PLAN_LIMIT, TextLimit } from './text-limits';

const Text = v.string('Must be text');
const Id = v.pipe(Text, v.nonEmpty('Required'));
const Day = v.pipe(Text, v.check(isDay, 'Must be a date, as YYYY-MM-DD'));
const Instant = v.pipe(Text, v.isoTimestamp('Must be an ISO 8601 time with its zone'));

function textWithin(limit: TextLimit): v.GenericSchema<string> {
  return v.pipe(
    Text,
    v.trim(),
    v.check(
      (text) => lengthFault(text, limit) === null,
      ({ input }) => lengthFault(input, limit) ?? '',
    ),
  );
}

/** What an observer must have given, both to hand back and for the service to accept it. */
export const CompleteFeedback = v.object({
  wentWell: textWithin(FEEDBACK_LIMIT),
  toImprove: textWithin(FEEDBACK_LIMIT),
  domainComments: v.optional(
    v.record(
      v.picklist(DOMAINS, 'Not a domain'),
      textWithin(COMMENT_LIMIT),
      'Must map domains to text',
    ),
    {},
  ),
  observerAttested: v.literal(true, 'The observer must confirm the observation'),
});

/** What the service takes from a device. It sets the learner, names and `submittedAt` itself. */
export const Submission = v.object(
  {
    id: v.pipe(Text, v.uuid('Must be a UUID'), v.toLowerCase()),
    status: v.optional(
      v.picklist(
        STATUSES.filter((status) => status !== 'Draft'),
        'Must be a status past Draft',
      ),
    ),
    rotationId: Id,
    encounterTypeId: Id,
    observerId: Id,
    ...CompleteFeedback.entries,
    attestedAt: Instant,
    actionPlan: textWithin(PLAN_LIMIT),
    planTargetDate: v.nullish(Day, null),
    createdAt: Instant,
  },
  'Required',
);
export type Submission = v.InferOutput<typeof Submission>;
