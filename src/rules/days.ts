import moment from 'moment';

const DAY = 'YYYY-MM-DD';
const READABLE = 'D MMMM YYYY';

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
