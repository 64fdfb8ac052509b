import type { Book } from '@book-lovers/core/books/book';
import { parseTitle } from '@book-lovers/core/books/matching/parse-title';
import { foldText, splitWords } from '@book-lovers/core/books/search-tokens';
import { selectByHash } from '../select-by-hash';
import {
  EMBLEM_LAYOUT_GROUPS,
  SCENE_LAYOUTS,
  type CoverLayout,
} from './cover-layouts';
import type { CoverPalette } from './cover-palettes';
import { getGenreTheme, listThemePalettes } from './cover-themes';
import { findTitleEmblem, selectThemeEmblem } from './emblems/select-emblem';

/** A design's coordinate space. It scales to the width of the rendered cover. */
export const COVER_SIZE = { width: 100, height: 150 } as const;

const TRAILING_NOTE = /\s[([][^()[\]]*[)\]]$/;
const MAX_LENGTH_WITH_SUBTITLE = 24;
const ALL_LAYOUT_GROUPS = [
  ...EMBLEM_LAYOUT_GROUPS,
  SCENE_LAYOUTS.slice(0, 5),
  SCENE_LAYOUTS.slice(5, 10),
  SCENE_LAYOUTS.slice(10),
];

export interface CoverSubject extends Pick<Book, 'title' | 'authors'> {
  series?: string | null;
  seriesNumber?: number | null;
  genre?: string | null;
}

export interface CoverDesign {
  palette: CoverPalette;
  layout: CoverLayout;
  emblemPath: string;
}

/**
 * Editions of a work get one design, whatever their subtitle, case or accents.
 * The books of a series share a palette and a layout, and differ by emblem.
 */
export function getCoverDesign(book: CoverSubject): CoverDesign {
  const { main, volume, subtitle } = parseTitle(shortenTitle(book.title));
  const surname = splitWords(foldText(book.authors[0] ?? '')).at(-1);
  const bookKey = [main.key, subtitle?.key, volume, surname].join('/');
  const seriesName = book.series ?? (volume === null ? null : main.key);
  const styleKey = seriesName === null ? bookKey : foldText(seriesName);

  const theme = getGenreTheme(book.genre);
  const titleEmblem = findTitleEmblem(main.words);
  const allowsScene =
    theme === 'general' && seriesName === null && titleEmblem === null;
  const layouts = selectByHash(
    allowsScene ? ALL_LAYOUT_GROUPS : EMBLEM_LAYOUT_GROUPS,
    `${styleKey}/group`,
  );
  return {
    palette: selectByHash(listThemePalettes(theme), `${styleKey}/palette`),
    layout: selectByHash(layouts, `${styleKey}/layout`),
    emblemPath: titleEmblem ?? selectThemeEmblem(theme, `${bookKey}/emblem`),
  };
}

/** Whether `shorterTitle` omits only words that do not identify the book. */
function isSameBookTitle(title: string, shorterTitle: string): boolean {
  const { subtitle, volume, format } = parseTitle(title);
  const shorter = parseTitle(shorterTitle);
  const isSubtitleKept = subtitle?.key === shorter.subtitle?.key;
  const isSubtitleOptional =
    shorter.subtitle === null && subtitle?.kind !== 'name';
  return (
    volume === shorter.volume &&
    format === shorter.format &&
    (isSubtitleKept || isSubtitleOptional)
  );
}

/** Drops a series note, and a long title's last subtitle, unless the rest names another book. */
export function shortenTitle(title: string): string {
  const withoutNote = title.replace(TRAILING_NOTE, '');
  const text =
    withoutNote === title || isSameBookTitle(title, withoutNote)
      ? withoutNote
      : title;
  const subtitleIndex = text.lastIndexOf(': ');
  if (text.length <= MAX_LENGTH_WITH_SUBTITLE || subtitleIndex <= 0) {
    return text;
  }
  const withoutSubtitle = text.slice(0, subtitleIndex);
  return isSameBookTitle(text, withoutSubtitle) ? withoutSubtitle : text;
}
