import { buildEvent, buildEventValues } from '../../test/support/builders';
import { isEventOnDate, sortEvents, validateEvent } from './events';

it.each([{ name: 'x'.repeat(60) }, { endDate: '2027-05-15' }])('accepts %j', overrides => {
  expect(validateEvent(buildEventValues(overrides))).toBeNull();
});

it.each([
  [{ code: 'nameRequired' }, { name: ' ' }],
  [{ code: 'textTooLong', limit: 60 }, { name: 'x'.repeat(61) }],
  [{ code: 'endBeforeStart' }, { endDate: '2027-05-14' }],
  [{ code: 'commissionInvalid' }, { commissionBasisPoints: 10_001 }],
])('refuses with %j', (expected, overrides) => {
  expect(validateEvent(buildEventValues(overrides))).toEqual(expected);
});

it.each([
  [null, '2027-05-15', true],
  [null, '2027-05-16', false],
  ['2027-05-16', '2027-05-16', true],
  ['2027-05-16', '2027-05-14', false],
])('judges whether an event from 15 May to %s is on %s', (endDate, date, expected) => {
  expect(isEventOnDate(buildEvent({ endDate }), date)).toBe(expected);
});

it('sorts by latest start date, then latest creation', () => {
  const items = [
    { id: 'earlierStart', startDate: '2027-05-01', createdAt: '2027-05-09T00:00:00.000Z' },
    { id: 'older', createdAt: '2027-05-01T00:00:00.000Z' },
    { id: 'newer', createdAt: '2027-05-02T00:00:00.000Z' },
  ].map(overrides => ({ event: buildEvent(overrides) }));

  expect(sortEvents(items).map(({ event }) => event.id)).toEqual([
    'newer',
    'older',
    'earlierStart',
  ]);
});
