import * as v from 'valibot';
import { isDay } from './days';
import { STATUSES } from './observation';
import { ActionPlan, CompleteFeedback } from './text-limits';

const Text = v.string('Must be text');
const Id = v.pipe(Text, v.nonEmpty('Required'));
const Day = v.pipe(Text, v.check(isDay, 'Must be a date, as YYYY-MM-DD'));
const Instant = v.pipe(Text, v.isoTimestamp('Must be an ISO 8601 time with its zone'));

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
    actionPlan: ActionPlan,
    planTargetDate: v.nullish(Day, null),
    createdAt: Instant,
  },
  'Required',
);
export type Submission = v.InferOutput<typeof Submission>;
