import { expect, test } from 'vitest';
import { isDay } from './days';

test('a target date is a real day and nothing more', () => {
  const days = ['2028-02-29', '2027-02-29', '2027-3-1', '2027-03-01T00:00:00'];
  expect(days.map(isDay)).toEqual([true, false, false, false]);
});
