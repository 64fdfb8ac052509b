import { listSearchTokens } from '@book-lovers/core/search/search-document';
import {
  createMatcher,
  parseSearchQuery,
} from '@book-lovers/core/search/search-query';
import type { DisplayedEntry, WheelContents } from '../wheel-contents';
import { applyListOptions, type ListOptions } from './list-options';

export interface ListSection {
  title: string;
  entries: readonly DisplayedEntry[];
}

interface HeadingItem {
  type: 'heading';
  key: string;
  title: string;
  entryCount: number;
}

interface EntryItem {
  type: 'entry';
  key: string;
  entry: DisplayedEntry;
  /** The index in the whole pile, from which a pile book's turn follows. */
  pileIndex: number;
}

export type ListItem = HeadingItem | EntryItem;

export const FIVE_TITLE = 'Five';
export const PILE_TITLE = 'Pile';
export const SHELF_TITLE = 'Shelf';

/** The sections of the wheel that have any entry. */
export function listSections(contents: WheelContents): ListSection[] {
  return [
    { title: 'Reading', entries: contents.reading },
    {
      title: FIVE_TITLE,
      entries: contents.five.filter((entry) => entry !== null),
    },
    { title: PILE_TITLE, entries: contents.pile },
    { title: SHELF_TITLE, entries: contents.shelf },
    { title: "Didn't finish", entries: contents.stopped },
  ].filter(({ entries }) => entries.length > 0);
}

/** Entries are immutable, so each is tokenized once, at the first search. */
const tokensByEntry = new WeakMap<DisplayedEntry, string[]>();

/** Includes the title and authors, so that a query can mix them with a note's words. */
function getNoteTokens(entry: DisplayedEntry): string[] {
  let tokens = tokensByEntry.get(entry);
  if (!tokens) {
    const { book, note, tags = [] } = entry;
    const texts = note === null ? tags : [note, ...tags];
    tokens =
      texts.length === 0
        ? []
        : listSearchTokens({ ...book, alternativeTitles: texts });
    tokensByEntry.set(entry, tokens);
  }
  return tokens;
}

/**
 * `bookMatches` in their order, then the other `entries` whose note or tags match
 * `text`. Those match exactly: with edit distance, "Dune" would find every "done".
 */
export function listSearchSections(
  entries: readonly DisplayedEntry[],
  bookMatches: readonly DisplayedEntry[],
  text: string,
): ListSection[] {
  const query = parseSearchQuery(text);
  const isMatch = query && createMatcher(query);
  const matchedEntries = new Set(bookMatches);
  const noteMatches = entries.filter(
    (entry) => !matchedEntries.has(entry) && isMatch?.(getNoteTokens(entry)),
  );
  return [
    { title: 'Best matches', entries: bookMatches },
    { title: 'In notes and tags', entries: noteMatches },
  ];
}

/** Flattens `sections` into headings and rows, each section filtered and sorted. */
export function buildListItems(
  sections: ListSection[],
  pile: readonly DisplayedEntry[],
  options: ListOptions,
): ListItem[] {
  const pileIndexes = new Map(pile.map(({ id }, index) => [id, index]));
  return sections.flatMap(({ title, entries }): ListItem[] => {
    const items = applyListOptions(entries, options).map(
      (entry): EntryItem => ({
        type: 'entry',
        key: `${title}/${entry.id}`,
        entry,
        pileIndex: pileIndexes.get(entry.id) ?? 0,
      }),
    );
    return items.length === 0
      ? []
      : [
          { type: 'heading', key: title, title, entryCount: items.length },
          ...items,
        ];
  });
}
