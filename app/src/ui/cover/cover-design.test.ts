import raven from '@iconify-icons/game-icons/raven';
import { describe, expect, it } from 'vitest';
import { getCoverDesign, shortenTitle } from './cover-design';
import { COVER_PALETTES, DARK_PALETTES } from './cover-palettes';

/** The WCAG relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe('getCoverDesign', () => {
  it('gives the editions of one work the same design', () => {
    const edition = {
      title: 'GERMINAL: A Novel (Les Rougon-Macquart, #13)',
      authors: ['Emile Zola', 'Roger Pearson'],
    };

    expect(getCoverDesign(edition)).toEqual(
      getCoverDesign({ title: 'Germinal', authors: ['Émile Zola'] }),
    );
  });

  it('gives 100 titles 100 designs', () => {
    const designs = Array.from({ length: 100 }, (_, index) =>
      JSON.stringify(getCoverDesign({ title: `Tale${index}`, authors: [] })),
    );

    expect(new Set(designs).size).toBe(100);
  });

  it('gives the books of a series one palette and layout', () => {
    const [first, second] = ['Gild', 'Glint'].map((title) =>
      getCoverDesign({
        title,
        authors: ['Raven Kennedy'],
        series: 'Plated Prisoner',
      }),
    );

    expect([first.palette, first.layout]).toEqual([
      second.palette,
      second.layout,
    ]);
  });

  it('takes the emblem from a word of the title', () => {
    const { emblemPath } = getCoverDesign({
      title: 'Six of Crows',
      authors: [],
    });

    expect(raven.body).toContain(` d="${emblemPath}"`);
  });

  it('gives horror a dark palette', () => {
    const { palette } = getCoverDesign({
      title: 'Carrie',
      authors: [],
      genre: 'horror',
    });

    expect(DARK_PALETTES).toContain(palette);
  });

  it.each(COVER_PALETTES)('has legible ink on $cloth', ({ cloth, ink }) => {
    expect(getContrast(cloth, ink)).toBeGreaterThanOrEqual(4.5);
  });
});

describe('shortenTitle', () => {
  it.each([
    ['Mort (Discworld, #4)', 'Mort'],
    ['Sapiens: A Brief History of Humankind', 'Sapiens'],
    ['2001: A Space Odyssey', '2001: A Space Odyssey'],
    ['(Untitled)', '(Untitled)'],
  ])('prints %s as %s', (title, expected) => {
    expect(shortenTitle(title)).toBe(expected);
  });

  it.each([
    'Star Wars: The High Republic: Light of the Jedi',
    'The Lord of the Rings: The Two Towers',
    'The Story of the Stone (Volume 2)',
  ])('keeps %s whole, as its start names another book', (title) => {
    expect(shortenTitle(title)).toBe(title);
  });
});
