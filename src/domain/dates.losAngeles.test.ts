/**
 * @jest-environment ./test/support/TimeZoneEnvironment.mjs
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { getStartOfDay, groupByDay, toLocalDate, toLocalDateTime } from './dates';

it('runs seven hours behind UTC in June', () => {
  expect(new Date('2026-06-07T02:30Z').getTimezoneOffset()).toBe(420);
});

it('groups an evening sale under its local day', () => {
  expect(groupByDay([{ createdAt: '2026-06-07T02:30:00.000Z' }])).toMatchObject([
    { date: '2026-06-06' },
  ]);
});

it('writes the local time of a sale', () => {
  expect(toLocalDateTime('2026-06-07T02:30:00.000Z')).toBe('2026-06-06 19:30:00');
});

it('starts a calendar date at local midnight', () => {
  expect(getStartOfDay('2027-05-15').toISOString()).toBe('2027-05-15T07:00:00.000Z');
});

it.each([
  ['2027-05-16T06:59:59.999Z', '2027-05-15'],
  ['2027-05-16T07:00:00.000Z', '2027-05-16'],
])('changes the date at local midnight: %s is on %s', (timestamp, expected) => {
  expect(toLocalDate(timestamp)).toBe(expected);
});
