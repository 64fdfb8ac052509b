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

/** Resolves each author's book in turn, and returns the index of the first equal one. */
function resolveInOrder(title: string, authors: string[]) {
  const matcher = new WorkMatcher<number>();
  return authors.map((author, index) => {
    const signature = createWorkSignature({ title, authors: [author] });
    const matchIndex = matcher.findAndRefine({ signature });
    if (matchIndex === undefined) {
      matcher.addTitle(signature, index);
    }
    return matchIndex ?? index;
  });
}

describe('a vague author', () => {
  test('matches no fuller name under a generic title', () => {
    const authors = ['Thomas', 'Dylan Thomas', 'Edward Thomas', 'R. S. Thomas'];

    expect(resolveInOrder('Selected Poems', authors)).toEqual([0, 1, 2, 3]);
  });

  test('matches the same name under a generic title', () => {
    expect(resolveInOrder('Poems', ['Sappho', 'SAPPHO'])).toEqual([0, 0]);
  });

  test.each([
    ['Lee', 'Ann Lee', 'Bo Lee'],
    ['J. Ward', 'Jesmyn Ward', 'John Ward'],
  ])('"%s" does not join %s to %s', (...authors) => {
    expect(resolveInOrder('Tides', authors)).toEqual([0, 0, 2]);
  });

  test('matches neither of two authors that it fits', () => {
    expect(resolveInOrder('Tides', ['Ann Lee', 'Bo Lee', 'Lee'])).toEqual([
      0, 1, 2,
    ]);
  });

  test('matches the only author that it fits', () => {
    expect(resolveInOrder('Tides', ['Ann Lee', 'Lee'])).toEqual([0, 0]);
  });
});

test('a surname matches with or without a space after its particle', () => {
  const authors = ['Ursula K. Le Guin', 'Ursula LeGuin'];

  expect(resolveInOrder('The Dispossessed', authors)).toEqual([0, 0]);
});

test('a bracketed word inside a title makes another book', () => {
  expect(
    findBookId(
      { first: ['The Teaser, Vol. 1'] },
      'The (Former) Teaser, Vol. 1',
    ),
  ).toBeUndefined();
});

test('a book past the limit of its title key is found by its exact wording', () => {
  const authors = Array.from({ length: 300 }, (_, index) => `Ann Lee${index}`);

  expect(resolveInOrder('Tides', [...authors, 'Ann Lee299']).at(-1)).toBe(299);
});
