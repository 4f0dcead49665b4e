// Home shows dates, so these do without moment and Intl, each of which slows the app's start.
import type { Rotation } from './roster';

const MONTHS = `January February March April May June July
  August September October November December`.split(/\s+/);

const twoDigits = (number: number): string => String(number).padStart(2, '0');

/** The device's date. */
export function today(): string {
  const now = new Date();
  return `${now.getFullYear()}-${twoDigits(now.getMonth() + 1)}-${twoDigits(now.getDate())}`;
}

/** A day reads the same in every time zone. An instant reads as the device's date at the time. */
export function formatDay(dayOrInstant: string, monthLetters?: number): string {
  const date = new Date(dayOrInstant.length > 10 ? dayOrInstant : `${dayOrInstant}T12:00`);
  const month = MONTHS[date.getMonth()]?.slice(0, monthLetters);
  return `${date.getDate()} ${month} ${date.getFullYear()}`;
}

export function formatDayAndTime(instant: string): string {
  return `${formatDay(instant)}, ${new Date(instant).toTimeString().slice(0, 5)}`;
}

export function formatSpan({ startDate, endDate }: Rotation): string {
  const end = formatDay(endDate, 3);
  return `${formatDay(startDate, 3).replace(end.slice(-5), '')} – ${end}`;
}
