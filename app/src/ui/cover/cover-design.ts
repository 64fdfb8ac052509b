import type { Book } from '@book-lovers/core/books/book';
import { parseTitle } from '@book-lovers/core/books/matching/parse-title';
import { foldText, splitWords } from '@book-lovers/core/books/search-tokens';
import { selectByHash } from '../select-by-hash';
import { COVER_MOTIFS, type CoverMotif } from './cover-motifs';
import { COVER_PALETTES, type CoverPalette } from './cover-palettes';
import { fitText, type FittedText, type TextBox } from './fit-text';

/** A design's coordinate space. It scales to the width of the rendered cover. */
export const COVER_SIZE = { width: 100, height: 150 } as const;

/** The shadow and highlight of the spine, painted over the motif. */
export const HINGE_LAYERS = [
  { path: 'M0 0h1.6v150H0zM4.2 0h1.3v150H4.2z', color: 'black', opacity: 0.2 },
  {
    path: 'M1.6 0h1.4v150H1.6zM5.5 0h0.9v150H5.5z',
    color: 'white',
    opacity: 0.13,
  },
] as const;
/** Text is centred on the board, which starts right of the hinge. */
export const TEXT_CENTER_X = 52;

const TITLE_BOX: TextBox = {
  width: 80,
  height: 62,
  maxFontSize: 20,
  minFontSize: 8,
};
const AUTHOR_BOX: TextBox = {
  width: 78,
  height: 12,
  maxFontSize: 6.6,
  minFontSize: 4.8,
};
const TRAILING_NOTE = /\s[([][^()[\]]*[)\]]$/;
const MAX_LENGTH_WITH_SUBTITLE = 24;

interface CoverDesign {
  palette: CoverPalette;
  motif: CoverMotif;
}

export interface CoverText extends FittedText {
  centerY: number;
}

type CoverSubject = Pick<Book, 'title' | 'authors'>;

/** Editions of a work get one design, whatever their subtitle, case or accents. */
export function getCoverDesign(book: CoverSubject): CoverDesign {
  const { main, volume } = parseTitle(book.title);
  const surname = splitWords(foldText(book.authors[0] ?? '')).at(-1);
  const key = [main.key, volume, surname].join('/');
  return {
    palette: selectByHash(COVER_PALETTES, `${key}/palette`),
    motif: selectByHash(COVER_MOTIFS, `${key}/motif`),
  };
}

/** Drops a trailing series note and, from a long title, the subtitle. */
export function shortenTitle(title: string): string {
  const text = title.replace(TRAILING_NOTE, '');
  const subtitleIndex = text.indexOf(': ');
  return text.length > MAX_LENGTH_WITH_SUBTITLE && subtitleIndex > 0
    ? text.slice(0, subtitleIndex)
    : text;
}

export function layOutTitle(book: CoverSubject): CoverText {
  return { ...fitText(shortenTitle(book.title), TITLE_BOX), centerY: 55 };
}

export function layOutAuthor(book: CoverSubject): CoverText {
  const author = (book.authors[0] ?? '').toUpperCase();
  return { ...fitText(author, AUTHOR_BOX), centerY: 15 };
}
