import type { Book } from '@book-lovers/core/books/book';
import type { CoverPalette } from '../../../../ui/cover/cover-palettes';
import { selectByHash } from '../../../../ui/select-by-hash';

/** A stripe across the spine, at `inset` from both its head and its tail. */
interface SpineBand {
  color: keyof CoverPalette;
  inset: number;
  height: number;
}

const HEIGHT_RATIOS = [1, 1, 0.96, 0.92, 0.88] as const;
const BAND_STYLES: [SpineBand[], ...SpineBand[][]] = [
  [
    { color: 'accent', inset: 2.2, height: 1.3 },
    { color: 'accent', inset: 4.3, height: 0.5 },
  ],
  [
    { color: 'shade', inset: 0, height: 4.5 },
    { color: 'ink', inset: 4.5, height: 0.5 },
  ],
  [{ color: 'accent', inset: 2, height: 2.8 }],
  [
    { color: 'ink', inset: 2.6, height: 0.5 },
    { color: 'ink', inset: 4, height: 0.5 },
  ],
];

/** Spines differ in height, as on a real shelf. */
export function getSpineHeightRatio(book: Book): number {
  return selectByHash(HEIGHT_RATIOS, `${book.title}/height`);
}

export function getSpineBands(book: Book): SpineBand[] {
  return selectByHash(BAND_STYLES, `${book.title}/bands`);
}
