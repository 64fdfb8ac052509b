import { expect, test } from 'vitest';
import { getScheduledPercent } from './reading-group';

test.each([
  ['2027-02-20', 0],
  ['2027-03-01', 0],
  ['2027-03-08', 25],
  ['2027-03-29', 100],
  ['2027-05-01', 100],
])('on %s, four weeks from 1 March are at %i percent', (today, expected) => {
  const schedule = { startsOn: '2027-03-01', finishesOn: '2027-03-29' };

  expect(getScheduledPercent(schedule, today)).toBe(expected);
});

test('a group without a finish date has no scheduled progress', () => {
  expect(
    getScheduledPercent(
      { startsOn: '2027-03-01', finishesOn: null },
      '2027-03-08',
    ),
  ).toBeNull();
});
