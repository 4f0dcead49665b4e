import moment from 'moment';
import type { Rotation } from './roster';

const DAY = 'YYYY-MM-DD';

export function isDay(text: string): boolean {
  return moment.utc(text, DAY, true).isValid();
}

/** The device's date, some years ahead. */
export function dayFromNow(years: number): string {
  return moment().add(years, 'years').format(DAY);
}

/** A day reads the same in every time zone. An instant reads as the device's date at the time. */
export function formatDay(dayOrInstant: string): string {
  return moment(dayOrInstant).format('D MMMM YYYY');
}

export function formatDayAndTime(instant: string): string {
  return moment(instant).format('D MMMM YYYY, HH:mm');
}

export function formatSpan({
  startDate,
  endDate,
}: Pick<Rotation, `${'start' | 'end'}Date`>): string {
  const [start, end] = [moment(startDate), moment(endDate)];
  const from = start.format(start.isSame(end, 'year') ? 'D MMM' : 'D MMM YYYY');
  return `${from} – ${end.format('D MMM YYYY')}`;
}
