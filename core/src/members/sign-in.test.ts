import { expect, test } from 'vitest';
import { extractSignInCode } from './sign-in';

test.each([
  ['012', '012'],
  ['0123 4567', '01234567'],
  ['０１２３４５６７', '01234567'],
  ['Your sign-in code is 01234567. Enter it within 10 minutes.', '01234567'],
])('the code in %j is %j', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
