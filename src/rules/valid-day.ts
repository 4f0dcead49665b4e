import moment from 'moment';

export function isDay(text: string): boolean {
  return moment.utc(text, 'YYYY-MM-DD', true).isValid();
}
