import { expect, test } from 'vitest';
import { inviteCodeSchema, parseInviteCode } from './invite-code';

test.each([
  'ABCD2345',
  ' abcd-2345 ',
  'https://books.example/invite/ABCD2345',
  'https://books.example/invite/abcd2345/?source=mail',
  'booklovers://invite/ABCD2345',
  'Join me: https://books.example/invite/ABCD2345.',
])('the code is read from %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

test.each([
  '',
  'ABCD234',
  'ABCD2340',
  'https://books.example/invite/ABCD23456',
  'https://books.example/people/ABCD2345',
])('%j holds no code', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});

test.each([
  [
    'ABCD0EFG',
    'An invite code never has “0” in it. Check that character, or paste the whole link.',
  ],
  [
    'ABCD234',
    'An invite code has 8 letters and digits. You can also paste the whole link.',
  ],
])('the error for %s names its cause', (text, expectedMessage) => {
  expect(inviteCodeSchema.safeParse(text).error?.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
