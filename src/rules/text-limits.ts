import * as v from 'valibot';
import { DOMAINS } from './roster';

export interface TextLimit {
  readonly min: number;
  readonly max: number;
}

export const FEEDBACK_LIMIT: TextLimit = { min: 20, max: 2000 };
export const COMMENT_LIMIT: TextLimit = { min: 0, max: 2000 };
export const PLAN_LIMIT: TextLimit = { min: 20, max: 1000 };

/** Counts code points, so that a character outside the basic plane is one and not two. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}

export function lengthFault(text: string, { min, max }: TextLimit): string | null {
  const length = textLength(text);
  if (length < min) return `Write at least ${min} characters`;
  if (length > max) return `Shorten this to ${max} characters`;
  return null;
}

function textWithin(limit: TextLimit): v.GenericSchema<string> {
  const fault = (text: string): string => lengthFault(text, limit) ?? '';
  const fits = v.check(
    (text: string) => !fault(text),
    ({ input }) => fault(input),
  );
  return v.pipe(v.string('Must be text'), v.trim(), fits);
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

export const ActionPlan = textWithin(PLAN_LIMIT);
