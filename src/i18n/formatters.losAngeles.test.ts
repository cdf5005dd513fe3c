/**
 * @jest-environment ./test/support/TimeZoneEnvironment.mjs
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { createFormatters } from './formatters';

it('shows an event starting 2027-05-15 as May 15', () => {
  const { formatDateRange } = createFormatters({ language: 'en', tag: 'en-US' });

  expect(formatDateRange('2027-05-15', null)).toBe('May 15, 2027');
});

it('shows the local time of a sale', () => {
  const { formatTime } = createFormatters({ language: 'de', tag: 'de' });

  expect(formatTime('2026-06-07T02:30:00.000Z')).toBe('19:30');
});
