import moment from 'moment';

const DAY = 'YYYY-MM-DD';
const READABLE = 'D MMMM YYYY';

const YEAR_FIRST = ['YYYY M D', 'YYYYMMDD', 'YYYY MMM D'];
const YEAR_LAST = ['D M', 'M D', 'D MMM', 'D MMMM', 'MMM D', 'MMMM D'];
const SPELLINGS = [
  ...YEAR_FIRST,
  ...YEAR_LAST.flatMap((dayAndMonth) => [`${dayAndMonth} YYYY`, `${dayAndMonth} YY`]),
];

export function isDay(text: string): boolean {
  return moment.utc(text, DAY, true).isValid();
}

/** The device's date, some years ahead. */
export function dayFromNow(years: number): string {
  return moment().add(years, 'years').format(DAY);
}

/** A day reads the same in every time zone. An instant reads as the device's date at the time. */
export function formatDay(dayOrInstant: string): string {
  return moment(dayOrInstant).format(READABLE);
}

/** Every day that a person could mean: none for a non-date, two for the likes of 04/01/2027. */
export function possibleDays(spelling: string): string[] {
  if (isDay(spelling)) return [spelling];
  const parts = spelling
    .replace(/[T ]\d{1,2}:\d\d[\d:.]*( ?[ap]m|Z)?$/i, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .split(/[\s,./-]+/)
    .filter(Boolean)
    // Strict parsing takes a day or month only without its leading zero.
    .map((part, index) => (index < 2 || /^\d{4}/.test(spelling) ? part.replace(/^0/, '') : part));
  const readings = SPELLINGS.map((format) => moment.utc(parts.join(' '), format, true));
  return [...new Set(readings.filter((day) => day.isValid()).map((day) => day.format(DAY)))];
}
