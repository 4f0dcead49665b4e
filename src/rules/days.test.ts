import { afterEach, expect, test, vi } from 'vitest';
import { formatDay, formatDayAndTime, formatSpan, isDay, today } from './days';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

test('a target date is a real day and nothing more', () => {
  const days = ['2028-02-29', '2027-02-29', '2027-3-1', '2027-03-01T00:00:00'];
  expect(days.map(isDay)).toEqual([true, false, false, false]);
});

test.each([
  ['America/Los_Angeles', '2026-12-31', '31 December 2026, 19:05'],
  ['Pacific/Kiritimati', '2027-01-01', '1 January 2027, 17:05'],
])('in %s a day stays put, and an instant is local', (zone, day, written) => {
  vi.stubEnv('TZ', zone);
  vi.setSystemTime('2027-01-01T03:05:00Z');
  expect(today()).toBe(day);
  expect(formatDayAndTime('2027-01-01T03:05:00Z')).toBe(written);
  expect(formatDay('2027-08-01')).toBe('1 August 2027');
});

test.each([
  ['2027-01-04', '2027-02-26', '4 Jan – 26 Feb 2027'],
  ['2026-11-30', '2027-01-22', '30 Nov 2026 – 22 Jan 2027'],
])('%s to %s reads %s', (startDate, endDate, written) => {
  expect(formatSpan({ startDate, endDate })).toBe(written);
});
