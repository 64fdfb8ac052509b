import { expect, it } from 'vitest';
import { progressFormSchema } from './progress-form';

it('a page needs no page count', () => {
  expect(
    progressFormSchema.parse({ type: 'setPage', page: ' 120 ', pageCount: '' }),
  ).toEqual({ type: 'setPage', page: 120 });
});

it('a percentage ignores what was typed for the page', () => {
  expect(
    progressFormSchema.parse({
      type: 'setProgress',
      progress: '42',
      page: 'x',
    }),
  ).toEqual({ type: 'setProgress', progress: 42 });
});

it.each([
  [
    { type: 'setPage', page: '', pageCount: '288' },
    'Type the page you are on.',
  ],
  [
    { type: 'setPage', page: '289', pageCount: '288' },
    "That's past the last page.",
  ],
  [
    { type: 'setProgress', progress: '101' },
    'Type a whole number from 0 to 100.',
  ],
  [
    { type: 'setProgress', progress: '4.5' },
    'Type a whole number from 0 to 100.',
  ],
])('%o is refused with a reason', (fields, expectedMessage) => {
  expect(progressFormSchema.safeParse(fields).error.issues[0].message).toBe(
    expectedMessage,
  );
});
