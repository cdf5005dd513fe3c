import { toTimestamp } from '../../test/support/builders';
import { addDays, filterByDay, groupByDay, toLocalDateTime } from './dates';

const toRecords = localTimes =>
  localTimes.map((localTime, index) => ({ index, createdAt: toTimestamp(localTime) }));

it('writes a local time with padded fields', () => {
  expect(toLocalDateTime(toTimestamp('2027-05-06T04:01:05'))).toBe('2027-05-06 04:01:05');
});

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('adds to %s %i days', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('includes the first instant of a day and excludes that of the next', () => {
  const records = toRecords([
    '2027-05-14T23:59:59.999',
    '2027-05-15T00:00',
    '2027-05-15T23:59:59.999',
    '2027-05-16T00:00',
  ]);

  expect(filterByDay(records, '2027-05-15')).toMatchObject([{ index: 1 }, { index: 2 }]);
});

it('groups records that are out of order after a clock change', () => {
  const records = toRecords(['2027-05-16T10:00', '2027-05-15T10:00', '2027-05-16T11:00']);

  expect(groupByDay(records)).toMatchObject([
    { date: '2027-05-15', records: [{ index: 1 }] },
    { date: '2027-05-16', records: [{ index: 0 }, { index: 2 }] },
  ]);
});
