import { toSearchTokens } from '@book-lovers/core/books/search-tokens';
import type { DisplayedEntry, WheelContents } from '../wheel-contents';

export type SectionTitle = 'Reading' | 'Five' | 'Pile' | 'Shelf';

interface HeadingItem {
  type: 'heading';
  key: string;
  title: SectionTitle;
  entryCount: number;
}

interface EntryItem {
  type: 'entry';
  key: string;
  entry: DisplayedEntry;
  /** The index in the unfiltered section, from which a pile book's turn follows. */
  sectionIndex: number;
}

export type ListItem = HeadingItem | EntryItem;

/** Entries are immutable, so each is tokenized once, at the first search. */
const tokensByEntry = new WeakMap<DisplayedEntry, string[]>();

function getEntryTokens(entry: DisplayedEntry): string[] {
  let tokens = tokensByEntry.get(entry);
  if (!tokens) {
    const { book, note } = entry;
    tokens = toSearchTokens([book.title, ...book.authors, note].join(' '));
    tokensByEntry.set(entry, tokens);
  }
  return tokens;
}

function isMatch(entry: DisplayedEntry, queryTokens: string[]): boolean {
  return queryTokens.every((queryToken) =>
    getEntryTokens(entry).some((token) => token.startsWith(queryToken)),
  );
}

/**
 * Lists the entries whose title, authors or note match `query`, under headings.
 * A search omits the Five section, whose books also appear in another.
 */
export function buildListItems(
  contents: WheelContents,
  query: string,
): ListItem[] {
  const queryTokens = toSearchTokens(query);
  const sections: [SectionTitle, (DisplayedEntry | null)[]][] = [
    ['Reading', contents.reading],
    ['Five', queryTokens.length === 0 ? contents.five : []],
    ['Pile', contents.pile],
    ['Shelf', contents.shelf],
  ];
  return sections.flatMap(([title, entries]): ListItem[] => {
    const items = entries.flatMap((entry, sectionIndex): EntryItem[] =>
      entry && isMatch(entry, queryTokens)
        ? [{ type: 'entry', key: `${title}/${entry.id}`, entry, sectionIndex }]
        : [],
    );
    return items.length === 0
      ? []
      : [
          { type: 'heading', key: title, title, entryCount: items.length },
          ...items,
        ];
  });
}
