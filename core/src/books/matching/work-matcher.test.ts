import { describe, expect, test } from 'vitest';
import { WorkMatcher } from './work-matcher';
import { createWorkSignature } from './work-signature';

const SEQUEL = 'Tides: The Ballad of Herring Gulls and Eels';

function createSignature(title: string) {
  return createWorkSignature({ title, authors: ['Ann Lee'] });
}

function findBookId(titlesByBookId: Record<string, string[]>, title: string) {
  const matcher = new WorkMatcher<string>();
  for (const [bookId, storedTitles] of Object.entries(titlesByBookId)) {
    for (const storedTitle of storedTitles) {
      matcher.addTitle(createSignature(storedTitle), bookId);
    }
  }
  return matcher.find({ signature: createSignature(title) });
}

describe('a book whose alternative title has a series note', () => {
  test.each([
    ['Tides (Tides, #1-3)', 'TIDES'],
    ['Tides (Tides, #1-3)', 'Tides (The Tides Trilogy #1-3)'],
    ['Tides (Tides, #3)', 'TIDES'],
    ['Tides (Tides, #1)', 'Tides (Harbour Tales, #1)'],
  ])('"%s" matches "%s"', (alternativeTitle, title) => {
    expect(findBookId({ tides: ['Tides', alternativeTitle] }, title)).toBe(
      'tides',
    );
  });

  test.each([
    ['Tides (Tides, #1-3)', 'Tides (Tides, #1)'],
    ['Tides (Tides, #1)', 'Tides (Harbour Tales, #1-3)'],
    ['Tides (Tides, #1)', SEQUEL],
    ['Tides (Tides, #3)', SEQUEL],
  ])('"%s" does not match "%s"', (alternativeTitle, title) => {
    expect(
      findBookId({ tides: ['Tides', alternativeTitle] }, title),
    ).toBeUndefined();
  });
});

test('the series note of another book does not prevent a match', () => {
  const titlesByBookId = { first: ['Tides'], omnibus: ['Tides (Tides, #1-3)'] };

  expect(findBookId(titlesByBookId, 'Tides (Tides, #1)')).toBe('first');
});
