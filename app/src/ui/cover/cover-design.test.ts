import { describe, expect, it } from 'vitest';
import { getCoverDesign, shortenTitle } from './cover-design';
import { COVER_PALETTES } from './cover-palettes';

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

  it('combines every palette with every motif', () => {
    const designs = Array.from({ length: 3000 }, (_, index) =>
      JSON.stringify(getCoverDesign({ title: `Tale${index}`, authors: [] })),
    );

    expect(new Set(designs).size).toBe(224);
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
});
