import moment from 'moment';
import type { Rotation } from './roster';

export const ISO_DAY = 'YYYY-MM-DD';

export function isDay(text: string): boolean {
  return moment.utc(text, ISO_DAY, true).isValid();
}

/** By this machine's clock and time zone. */
export function today(): string {
  return moment().format(ISO_DAY);
}

/** A day reads the same in every time zone. An instant reads as the device's date at the time. */
export function formatDay(dayOrInstant: string): string {
  return moment(dayOrInstant).format('D MMMM YYYY');
}

export function formatDayAndTime(instant: string): string {
  return moment(instant).format('D MMMM YYYY, HH:mm');
}

export function formatSpan({ startDate, endDate }: Rotation): string {
  const start = moment(startDate);
  const end = moment(endDate);
  const startFormat = start.isSame(end, 'year') ? 'D MMM' : 'D MMM YYYY';
  return `${start.format(startFormat)} – ${end.format('D MMM YYYY')}`;
}
