import { expect, test } from 'vitest';
import { possibleDays } from './date-spellings';

test.each([
  '2027-02-26',
  '2027/2/26',
  '2027.02.26',
  '20270226',
  '26/02/2027',
  '2/26/2027',
  '02/26/27',
  '26.02.2027',
  '26 Feb 2027',
  '26-FEB-27',
  '26th February 2027',
  'February 26, 2027',
  'Friday, 26 February 2027',
  '2027-02-26 00:00:00',
  '2027-02-26T00:00:00.000Z',
  '2027-02-26T00:00:00+01:00',
  '2027-02-26T23:30:00-0800',
  '2027-02-26 00:00:00+01',
  '2/26/2027 12:00 AM',
])('%s is 26 February', (spelling) => {
  expect(possibleDays(spelling)).toEqual(['2027-02-26']);
});

test.each([
  ['04/01/2027', ['2027-01-04', '2027-04-01']],
  ['03/03/2027', ['2027-03-03']],
  ['2027/01/04', ['2027-01-04']],
  ['04-Jan-27', ['2027-01-04']],
  ['1 Sept 2027', ['2027-09-01']],
  ['2027-02-30', []],
  ['46391', []],
  ['next Monday', []],
])('%s could be %j', (spelling, days) => {
  expect(possibleDays(spelling)).toEqual(days);
});
