import { expect, test } from 'vitest';
import { isMistypedIsbn, parseBookQuery } from './book-query';

test('a typed ISBN-10 becomes an ISBN query', () => {
  expect(parseBookQuery('0-306-40615-2')).toEqual({
    kind: 'isbn',
    value: '9780306406157',
  });
});

test.each([
  '978030640615751000',
  '9780306406157 51000',
  '9780306406157 (ISBN10: 0306406152)',
  'ISBN-13 \u200f : \u200e 978-0306406157',
  'https://books.example/dp/0306406152?ref=1',
  'Paperback, 320 pages, 978 0 306 40615 7',
])('"%s" becomes an ISBN query', (text) => {
  expect(parseBookQuery(text)).toEqual({
    kind: 'isbn',
    value: '9780306406157',
  });
});

test('the last ten digits of a mistyped ISBN-13 are not read as an ISBN-10', () => {
  expect(parseBookQuery('978-0-306-40615-2').kind).toBe('text');
});

test('a numeric title stays a text query', () => {
  expect(parseBookQuery(' 1984 ')).toEqual({ kind: 'text', value: '1984' });
});

test('a long query is truncated to what the server accepts', () => {
  expect(parseBookQuery('📚'.repeat(200)).value).toBe('📚'.repeat(150));
});

test('a whole ISBN with a wrong check digit is mistyped', () => {
  expect(isMistypedIsbn('978-0-306-40615-8')).toBe(true);
});

test('the first ten digits of an ISBN-13 are not mistyped', () => {
  expect(isMistypedIsbn('978-0-306-406')).toBe(false);
});
