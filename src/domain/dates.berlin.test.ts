/**
 * @jest-environment ./test/support/TimeZoneEnvironment.mjs
 * @jest-environment-options {"timeZone": "Europe/Berlin"}
 */
import { addDays, filterByDay, groupByDay } from './dates';

// Summer time ends on 25 October 2026, so that day has 25 hours.
const records = [
  { createdAt: '2026-10-24T22:30:00.000Z' },
  { createdAt: '2026-10-25T22:30:00.000Z' },
];

it('runs in a zone whose offset changes between the two sales', () => {
  expect(records.map(({ createdAt }) => new Date(createdAt).getTimezoneOffset())).toEqual([
    -120, -60,
  ]);
});

it('groups both sales under 25 October', () => {
  expect(groupByDay(records)).toEqual([{ date: '2026-10-25', records }]);
});

it('keeps both sales in the filter for 25 October', () => {
  expect(filterByDay(records, '2026-10-25')).toHaveLength(2);
});

it('steps over the long day', () => {
  expect(addDays('2026-10-25', 1)).toBe('2026-10-26');
});
