import * as v from 'valibot';
import { formatDay } from '../../rules/days';
import { foldName } from '../../rules/names';
import { possibleDays } from './date-spellings';

/** Reads one cell as people type it. An issue's message follows the column's name and the value. */
export type Cell<T> = v.GenericSchema<string, T>;

const MAX_TEXT_LENGTH = 200;
const YES = ['true', 'yes', 'y', 't', '1'];
const NO = ['false', 'no', 'n', 'f', '0'];
const LIST_SEPARATOR = /[\s,;]+/;

export const text: Cell<string> = v.pipe(
  v.string(),
  v.nonEmpty('is empty'),
  v.maxLength(MAX_TEXT_LENGTH, `is longer than ${MAX_TEXT_LENGTH} characters`),
  v.transform((value) => value.replace(/\s+/g, ' ').normalize()),
);

export const surname: Cell<string> = v.pipe(
  text,
  v.check((value) => foldName(value) !== '', 'has no letters for the observer to type'),
);

export const rotationId: Cell<string> = v.pipe(
  text,
  v.check((id) => !LIST_SEPARATOR.test(id), 'cannot hold a space, comma or semicolon'),
  v.check((id) => !/^\.\.?$/.test(id), 'cannot be only dots'),
);

export const idList: Cell<string[]> = v.pipe(
  v.string(),
  v.transform((value) => value.normalize().split(LIST_SEPARATOR).filter(Boolean)),
);

export const wholeNumber: Cell<number> = v.pipe(
  v.string(),
  // Three zeros after the point could be a thousands separator.
  v.regex(/^\d{1,4}([.,]00?)?$/, 'is not a whole number from 0 to 9999'),
  v.transform((value) => parseInt(value, 10)),
);

export const flag: Cell<boolean> = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.values([...YES, ...NO], 'is not true or false (yes, no, 1 and 0 work too)'),
  v.transform((value) => YES.includes(value)),
);

export const day: Cell<string> = v.pipe(
  text,
  v.transform(possibleDays),
  v.minLength(1, 'is not a date; write it as YYYY-MM-DD'),
  v.check(
    (days) => days.length < 2,
    ({ input }) => `could be ${input.map(formatDay).join(' or ')}; write it as YYYY-MM-DD`,
  ),
  v.transform((days) => days.join()),
);

export function oneOf<T extends string>(choices: readonly T[]): Cell<T> {
  return v.pipe(
    v.string(),
    v.transform((value) => choices.find((choice) => foldName(choice) === foldName(value))),
    v.picklist(choices, `is not one of ${choices.join(', ')}`),
  );
}
