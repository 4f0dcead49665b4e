import * as v from 'valibot';
import { foldName, formatDay } from '../../rules';
import { DateOrder, possibleDays, SHORT_DATE } from './date-spellings';

/** Reads one tidied cell. An issue's message follows the column's name and the value. */
export type Cell<T> = v.GenericSchema<string, T>;

const MAX_TEXT_LENGTH = 200;
// German Excel saves a true or false cell in its own words.
const YES = ['true', 'yes', 'y', 't', '1', 'wahr'];
const NO = ['false', 'no', 'n', 'f', '0', 'falsch'];
export const LIST_SEPARATOR = /[\s,;]+/;
const ROUNDED = /\dE\+\d/i;
const FORMULA_ERROR = /^#(N\/A|NV|[\p{Lu}/0]+[!?])$/u;
/** A long id makes a year of six digits, or a date that a spreadsheet can only show as ###. */
const DATE_CELL = /^(\W?\d+-\d\d-\d\dT[\d:.]+Z|###+)$/;

export const RETYPE_AS_TEXT = 'format the column as Text and enter the ids again';

export const textOrEmpty: Cell<string> = v.pipe(
  v.string(),
  v.maxLength(MAX_TEXT_LENGTH, `is longer than ${MAX_TEXT_LENGTH} characters`),
  v.check((value) => !FORMULA_ERROR.test(value), "is a formula's error"),
  v.check(
    (value) => !DATE_CELL.test(value),
    'is a date, which a spreadsheet has made of it; format the column as Text and enter it again',
  ),
);

export const text: Cell<string> = v.pipe(textOrEmpty, v.nonEmpty());

/** A lookup of a blank cell gives 0. */
export const personName: Cell<string> = v.pipe(text, v.regex(/\p{L}/u, 'has no letters'));

export const id: Cell<string> = v.pipe(
  text,
  v.check((id) => !ROUNDED.test(id), `is a long id that a spreadsheet rounded; ${RETYPE_AS_TEXT}`),
);

export const rotationId: Cell<string> = v.pipe(
  id,
  v.check((id) => !LIST_SEPARATOR.test(id), 'cannot hold a space, comma or semicolon'),
  v.check((id) => !/^\.\.?$/.test(id), 'cannot be only dots'),
);

export function rotationList(known: Set<string | undefined>, where: string): Cell<string[]> {
  // If the rotations are unreadable, a fault for each mention of one would bury the cause.
  const isUnknown = (id: string): boolean => known.size > 0 && !known.has(id.toLowerCase());
  return v.pipe(
    v.string(),
    v.transform((value) => value.split(LIST_SEPARATOR).filter(Boolean)),
    v.check(
      (ids) => !ids.some(isUnknown),
      ({ input }) => `names a rotation not in ${where}: ${input.filter(isUnknown).join(', ')}`,
    ),
  );
}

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

export function day(order: DateOrder | undefined): Cell<string> {
  return v.pipe(
    v.string(),
    v.check(
      (value) => order !== 'unclear' || !SHORT_DATE.test(value),
      'could begin or end with its year; write the year with four digits',
    ),
    v.transform((value) => possibleDays(value, order)),
    v.minLength(1, 'is not a date; write it as YYYY-MM-DD'),
    v.check(
      (days) => days.length < 2,
      // Excel would turn YYYY-MM-DD back into the same digits, but it keeps a month's name.
      ({ input }) =>
        `could be ${input.map(formatDay).join(' or ')}, and the other dates do not settle it; write the month as a word`,
    ),
    v.transform((days) => days.join()),
  );
}

export function oneOf<T extends string>(choices: readonly T[]): Cell<T> {
  return v.pipe(
    v.string(),
    v.transform((value) => choices.find((choice) => foldName(choice) === foldName(value))),
    v.picklist(choices, `is not one of ${choices.join(', ')}`),
  );
}
