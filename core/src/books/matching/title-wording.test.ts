import { describe, expect, it } from 'vitest';
import { joinTitle, splitTitle, toPublicTitle } from './title-wording';

describe('splitTitle', () => {
  it.each([
    ['Glint (Plated Prisoner, #2)', 'Glint', 'Plated Prisoner', 2],
    ['Sparrow (Boston Belles #0.5)', 'Sparrow', 'Boston Belles', 0.5],
    ['Mort (Death, #1; Discworld, #4)', 'Mort', 'Death', 1],
    ["Caliban's War (The Expanse Book 2)", "Caliban's War", 'The Expanse', 2],
    ['Tides (signed) (Gulls, #3)', 'Tides (signed)', 'Gulls', 3],
  ])('splits %s', (typedTitle, title, series, seriesNumber) => {
    expect(splitTitle(typedTitle)).toEqual({ title, series, seriesNumber });
  });

  it.each([
    'Piranesi',
    'Dune (Dune, #1-3)',
    'A Storm of Swords (A Song of Ice and Fire, #3: Part 1 of 2)',
    'Akira (Volume 2)',
    'Seven Dead (British Library Crime Classics)',
    'Diaries (London, 1931)',
    'Tides (lent by Sarah, 12)',
    '(Gulls, #3)',
  ])('leaves %s whole', (title) => {
    expect(splitTitle(title)).toEqual({
      title,
      series: null,
      seriesNumber: null,
    });
  });
});

describe('joinTitle', () => {
  it('restores the series note', () => {
    expect(joinTitle(splitTitle('Glint (Plated Prisoner, #2)'))).toBe(
      'Glint (Plated Prisoner, #2)',
    );
  });
});

describe('toPublicTitle', () => {
  it.each([
    ['After the Split (from the divorce lawyer)', 'After the Split'],
    ['[from Ann] After the Split', 'After the Split'],
    ['After the Split (from Ann), Vol. 2', 'After the Split, Vol. 2'],
    ['After the Split (from Ann) Volume 2', 'After the Split Volume 2'],
    ['After the Split (from Ann): A Guide', 'After the Split: A Guide'],
    ['After the Split (Volume Two) (ward 7)', 'After the Split (Volume Two)'],
    ['After the Split (2, from Ann)', 'After the Split'],
    ['After the Split (from Dave (my sponsor) in May)', 'After the Split'],
    ['After the Split (from my lawyer', 'After the Split'],
    ['離婚のあと（弁護士から）', '離婚のあと'],
  ])('removes the remark from %s', (title, expected) => {
    expect(toPublicTitle(title)).toBe(expected);
  });

  it.each([
    'Dune (Dune, #1-3)',
    'Kindred (Graphic Novel)',
    'The (Former) Teaser, Vol. 1',
    '(Un)arranged Marriage',
    '[untitled]',
    'Diaries (1915-1919)',
  ])('keeps %s', (title) => {
    expect(toPublicTitle(title)).toBe(title);
  });
});
