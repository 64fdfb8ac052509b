import { expect, test } from 'vitest';
import { parseAuthors } from './parse-authors';

test.each([
  ['single', '', []],
  ['surname-first', 'Le Guin, Ursula K.', ['Ursula K. Le Guin']],
  ['surname-first', 'Vonnegut, Kurt, Jr.', ['Kurt Vonnegut Jr.']],
  ['surname-first', 'Stendhal', ['Stendhal']],
  [
    'comma-list',
    'Martin Luther King, Jr., Ann Other',
    ['Martin Luther King Jr.', 'Ann Other'],
  ],
  ['comma-list', 'Ann Voice (Narrator), Dan Simmons', ['Dan Simmons']],
  ['comma-list', 'Ellen Datlow (Editor)', ['Ellen Datlow']],
  ['free-text', 'Ann Other, M.D.', ['Ann Other M.D.']],
  ['free-text', 'Ann Other / Bo Park', ['Ann Other', 'Bo Park']],
  ['free-text', 'Austen, Jane', ['Jane Austen']],
  ['free-text', 'Le Guin, Ursula K.', ['Ursula K. Le Guin']],
  [
    'free-text',
    'Terry Pratchett, Neil Gaiman',
    ['Terry Pratchett', 'Neil Gaiman'],
  ],
  [
    'free-text',
    'Pratchett, Terry & Gaiman, Neil',
    ['Terry Pratchett', 'Neil Gaiman'],
  ],
])('the %s style reads "%s" as %j', (style, text, expectedAuthors) => {
  expect(parseAuthors(text, style)).toEqual(expectedAuthors);
});

test('an anthology keeps its first 20 authors', () => {
  const names = Array.from({ length: 30 }, (_, index) => `Writer ${index}`);
  expect(parseAuthors(names.join(', '), 'comma-list')).toHaveLength(20);
});
