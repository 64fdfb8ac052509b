import { expect, test } from 'vitest';
import { convertDate, getCalendarPage } from './calendar-page';

test('February 2024 has 29 days and starts on a Thursday', () => {
  const page = getCalendarPage('day', '2024-02-15');

  expect([page.cells.length, page.leadingBlankCount]).toEqual([29, 3]);
});

test('the page before January is the previous December', () => {
  expect(getCalendarPage('day', '2024-01-31').previousAnchor).toBe('2023-12');
});

test('a year alone anchors its page of months', () => {
  expect(getCalendarPage('month', '1998').cells[2]).toEqual({
    value: '1998-03',
    label: 'Mar',
    fullLabel: 'March 1998',
  });
});

test('consecutive pages of years leave no gap', () => {
  const page = getCalendarPage('year', '2024-06');
  const previousPage = getCalendarPage('year', page.previousAnchor);

  expect([previousPage.title, page.title]).toEqual(['2004–2015', '2016–2027']);
});

test.each([
  ['2025-12-11', 'month', '1900-01-01', '2026-03-20', '2025-12'],
  ['2025-12', 'day', '1900-01-01', '2026-03-20', '2025-12-01'],
  ['2026-03', 'day', '1900-01-01', '2026-03-20', '2026-03-20'],
  ['2025-12', 'day', '2025-12-05', '2026-03-20', '2025-12-05'],
  ['2026-03-20', 'day', '1900-01-01', '2019-02', '2019-02-28'],
  ['2026-03-20', 'month', '1900-01-01', '2019-02-10', '2019-02'],
])(
  '%s as a %s between %s and %s is %s',
  (date, precision, minDate, maxDate, expected) => {
    expect(convertDate(date, precision, { minDate, maxDate })).toBe(expected);
  },
);
