import moment from 'moment';
import { isDay, ISO_DAY } from '../../rules';

const YEAR_FIRST = ['YYYY M D', 'YYYYMMDD', 'YYYY MMM D'];
const YEAR_LAST = ['D M', 'M D', 'D MMM', 'D MMMM', 'MMM D', 'MMMM D'];
const SPELLINGS = [
  ...YEAR_FIRST,
  ...YEAR_LAST.flatMap((dayAndMonth) => [`${dayAndMonth} YYYY`, `${dayAndMonth} YY`]),
];

/** Three short numbers that would do as a year, a month and a day. */
export const SHORT_DATE = /^(\d\d)[ ./-](?:0?\d|1[0-2])[ ./-]([0-2]?\d|3[01])\b/;

export type DateOrder = 'day first' | 'month first' | 'unclear';

/** The order that the likes of 2/26/2027 show, unless none does or they disagree. */
export function dateOrderOf(spellings: string[]): DateOrder | undefined {
  if (couldBeYearFirst(spellings)) return 'unclear';
  const dayFirst = spellings.some((text) => /^(1[3-9]|[23]\d)[ ./-]+\d\d?[ ./-]/.test(text));
  const monthFirst = spellings.some((text) => /^\d\d?[ ./-]+(1[3-9]|[23]\d)[ ./-]/.test(text));
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'day first' : 'month first';
}

/** A roster's years lie closer together than its days, which is what tells 04/01/27 from 27/01/04. */
function couldBeYearFirst(spellings: string[]): boolean {
  const short = spellings.filter((text) => /^\d\d?[ ./-]\d\d?[ ./-]\d\d?\b/.test(text));
  if (short.length === 0 || !short.every((text) => SHORT_DATE.test(text))) return false;
  const spreadOf = (part: number): number => {
    const numbers = new Set(short.map((text) => Number(SHORT_DATE.exec(text)?.[part])));
    return Math.max(...numbers) - Math.min(...numbers);
  };
  return spreadOf(1) <= spreadOf(2) + 1;
}

/** Every day that a person could mean: none for a non-date, two for 04/01/2027 with no order. */
export function possibleDays(spelling: string, order?: DateOrder): string[] {
  if (isDay(spelling)) return [spelling];
  const parts = spelling
    .replace(/[T ]\d{1,2}:\d\d[\d:.]*( ?[ap]m)? ?(Z|UTC|[+-]\d\d(:?\d\d)?)?$/i, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .split(/[\s,./-]+/)
    .filter(Boolean)
    // Strict parsing takes a day or month only without its leading zero.
    .map((part, index) => (index < 2 || /^\d{4}/.test(spelling) ? part.replace(/^0/, '') : part));
  const readings = SPELLINGS.map((format) => moment.utc(parts.join(' '), format, true));
  const days = readings.filter((day) => day.isValid()).map((day) => day.format(ISO_DAY));
  // SPELLINGS has the day before the month first.
  if (order === 'day first') return days.slice(0, 1);
  return order === 'month first' ? days.slice(-1) : [...new Set(days)];
}
