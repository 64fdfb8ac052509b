import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeCell, unescapeCell } from './escape-cell';

test.each([
  '=1+1',
  '=A1\n+2',
  '+1',
  '-ish',
  '@home',
  "'Salem's Lot",
  '1984',
  '11/22/63',
  'August 1914',
  'True',
])('the cell %j gets an apostrophe', (text) => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

test.each(['Emma', 'Catch-22', '2001: A Space Odyssey', 'March', ''])(
  'the cell %j is unchanged',
  (text) => {
    expect(escapeCell(text)).toBe(text);
  },
);

test('a title keeps its own apostrophe after a spreadsheet has removed the escape', () => {
  expect(unescapeCell("'Salem's Lot")).toBe("'Salem's Lot");
});

test('unescapeCell inverts escapeCell', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=-@ 1/a\n") });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(unescapeCell(escapeCell(text))).toBe(text);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
