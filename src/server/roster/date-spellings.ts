import moment from 'moment';
import { isDay } from '../../rules/days';

const YEAR_FIRST = ['YYYY M D', 'YYYYMMDD', 'YYYY MMM D'];
const YEAR_LAST = ['D M', 'M D', 'D MMM', 'D MMMM', 'MMM D', 'MMMM D'];
const SPELLINGS = [
  ...YEAR_FIRST,
  ...YEAR_LAST.flatMap((dayAndMonth) => [`${dayAndMonth} YYYY`, `${dayAndMonth} YY`]),
];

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
  return [
    ...new Set(
      readings.filter((day) => day.isValid()).map((day) => day.format(moment.HTML5_FMT.DATE)),
    ),
  ];
}
