import { expect, test } from 'vitest';
import { createTextSchema } from './text-schema';

const schema = createTextSchema({ label: 'Name', minLength: 2, maxLength: 3 });

function getFirstMessage(input) {
  return schema.safeParse(input).error?.issues[0].message;
}

test('an emoji counts as one character', () => {
  expect(schema.parse('📚📚📚')).toBe('📚📚📚');
});

test('surrounding whitespace does not count towards the minimum', () => {
  expect(getFirstMessage(' a ')).toBe('Name needs at least 2 characters.');
});

test('text of only zero-width characters is empty', () => {
  expect(getFirstMessage('\u200B\u200B')).toBe(
    'Name needs at least 2 characters.',
  );
});

test('text over the maximum is rejected with the limit', () => {
  expect(getFirstMessage('abcd')).toBe('Name can have at most 3 characters.');
});

test.each([
  ['a NUL byte', 'a\0b'],
  ['a lone surrogate', 'a\uD83Db'],
])('text with %s is rejected', (_description, input) => {
  expect(getFirstMessage(input)).toBe(
    "Name has a character that can't be saved.",
  );
});
