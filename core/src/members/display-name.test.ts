import { expect, test } from 'vitest';
import { displayNameSchema, toNameKey } from './display-name';

function getErrorMessage(name) {
  return displayNameSchema.safeParse(name).error?.issues[0].message;
}

test.each([
  ['ADA', 'ada'],
  ['Ａｄａ', 'ada'],
  ['Zoe\u0308', 'zoë'],
  ['Straße', 'strasse'],
  ['STRAẞE', 'strasse'],
  ['οδυσσευσ', 'οδυσσευς'],
  ['Ada \u00A0 King', 'ada king'],
  ['A\u200Bda', 'ada'],
])('the key of %j is %j', (name, expectedKey) => {
  expect(toNameKey(name)).toBe(expectedKey);
});

test.each(['Jo', '紫式部', 'نجيب محفوظ', 'علی\u200Cرضا', '📚'.repeat(30)])(
  'the name %j is valid',
  (name) => {
    expect(displayNameSchema.parse(name)).toBe(name);
  },
);

test.each([
  [' A ', 'at least 2 characters'],
  ['a'.repeat(31), 'at most 30 characters'],
  ['Ada\nKing', 'a hidden character'],
  ['Ada\u202EKing', 'a hidden character'],
  ['Ada\u200FKing', 'a hidden character'],
  ['\u3164\u3164', 'at least 2 visible characters'],
  ['\u2800\u2800', 'at least 2 visible characters'],
  ['Former  Member', 'reserved'],
  ['ｆormer mem\u200Bber', 'reserved'],
])('the name %j is refused: %s', (name, expectedMessage) => {
  expect(getErrorMessage(name)).toContain(expectedMessage);
});
