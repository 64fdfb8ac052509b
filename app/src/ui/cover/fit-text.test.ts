import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fitText, LINE_HEIGHT_RATIO } from './fit-text';
import { estimateTextWidth } from './text-width';

const BOX = { width: 80, height: 62, maxFontSize: 20, minFontSize: 8 };

describe('fitText', () => {
  it('sets a short title at the maximum size', () => {
    expect(fitText('Emma', BOX)).toEqual({ lines: ['Emma'], fontSize: 20 });
  });

  it('shrinks a long word instead of splitting it', () => {
    const { lines, fontSize } = fitText('Middlemarch', BOX);

    expect(lines).toEqual(['Middlemarch']);
    expect(fontSize).toBeCloseTo(10.8, 1);
  });

  it('goes below the minimum size for a word that is wider than the box', () => {
    const { lines, fontSize } = fitText('Donaudampfschifffahrtskapitän', BOX);

    expect(lines).toEqual(['Donaudampfschifffahrtskapitän']);
    expect(fontSize).toBeLessThan(8);
  });

  it.each([
    ['Slaughterhouse-Five', ['Slaughterhouse-', 'Five']],
    ['Мастер и Маргарита', ['Мастер и', 'Маргарита']],
    ['ノルウェイの森', ['ノルウェ', 'イの森']],
    ['ألف ليلة وليلة', ['ألف ليلة', 'وليلة']],
  ])('breaks %s only where its script allows', (title, expectedLines) => {
    expect(fitText(title, { ...BOX, height: 48 }).lines).toEqual(expectedLines);
  });

  it('ends an overlong title with an ellipsis after a whole word', () => {
    const { lines } = fitText('adventures '.repeat(40), BOX);

    expect(lines).toHaveLength(6);
    expect(lines.at(-1)).toBe('adventures…');
  });

  it('returns no lines for empty text', () => {
    expect(fitText('', BOX).lines).toEqual([]);
  });

  it('keeps any text within the box', () => {
    const words = fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 30 });

    fc.assert(
      fc.property(words, (parts) => {
        const { lines, fontSize } = fitText(parts.join(' '), BOX);
        const width = Math.max(0, ...lines.map(estimateTextWidth)) * fontSize;

        expect(width).toBeLessThan(80.001);
        expect(lines.length * fontSize * LINE_HEIGHT_RATIO).toBeLessThan(
          62.001,
        );
      }),
      { seed: 1 },
    );
  });
});
