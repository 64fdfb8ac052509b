import { expect, test } from 'vitest';
import { splitLinks } from './split-links';

test('a link ends before the punctuation of its sentence', () => {
  expect(splitLinks('See (https://books.example/a_(b)).')).toEqual([
    { text: 'See (', isLink: false },
    { text: 'https://books.example/a_(b)', isLink: true },
    { text: ').', isLink: false },
  ]);
});

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'ftp://books.example',
  'ada@books.example',
  'I loved it.So good',
])('"%s" has no link', (text) => {
  expect(splitLinks(text)).toEqual([{ text, isLink: false }]);
});
