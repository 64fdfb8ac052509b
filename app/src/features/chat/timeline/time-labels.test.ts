import { expect, test } from 'vitest';
import { formatMessageDay } from './time-labels';

const NOW = new Date('2027-01-15T00:30');

test.each([
  ['2027-01-15T00:00', 'Today'],
  ['2027-01-14T23:59', 'Yesterday'],
  ['2027-01-09T12:00', 'Saturday'],
  ['2027-01-08T12:00', '8 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('the local time %s is labelled "%s"', (localTime, expected) => {
  expect(formatMessageDay(new Date(localTime).toISOString(), NOW)).toBe(
    expected,
  );
});
