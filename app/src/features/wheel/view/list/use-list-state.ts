import type { Book } from '@book-lovers/core/books/book';
import { useDeferredValue, useMemo } from 'react';
import { useBookMatches } from '../../../../state/catalogue/use-book-matches';
import {
  listEntries,
  type DisplayedEntry,
  type WheelContents,
} from '../wheel-contents';
import {
  buildListItems,
  FIVE_TITLE,
  listSearchSections,
  listSections,
  type ListItem,
} from './list-items';
import type { ListOptions } from './list-options';

export interface ListSelection {
  query: string;
  /** Null selects every section. */
  sectionTitle: string | null;
  options: ListOptions;
}

interface ListState {
  sectionTitles: string[];
  /** Null also when the selected section has become empty. */
  sectionTitle: string | null;
  /** The entries that the section and the query leave, before the filters. */
  unfilteredEntries: DisplayedEntry[];
  items: ListItem[];
}

function getEntryBook(entry: DisplayedEntry): Book {
  return entry.book;
}

export function useListState(
  contents: WheelContents,
  selection: ListSelection,
): ListState {
  const { options } = selection;
  const query = useDeferredValue(selection.query);
  const sections = useMemo(() => listSections(contents), [contents]);
  const section = sections.find(
    ({ title }) => title === selection.sectionTitle,
  );
  const entries = useMemo(
    () => section?.entries ?? listEntries(contents),
    [contents, section],
  );
  const bookMatches = useBookMatches(entries, query, getEntryBook);

  return useMemo(() => {
    // The five also appear in other sections, which would repeat them in a filtered list.
    const isFiltered = Object.values(options.filters).some(Boolean);
    const browsedSections = section
      ? [section]
      : sections.filter(({ title }) => !isFiltered || title !== FIVE_TITLE);
    const shownSections =
      query.trim() === ''
        ? browsedSections
        : listSearchSections(entries, bookMatches, query);
    return {
      sectionTitles: sections.map(({ title }) => title),
      sectionTitle: section?.title ?? null,
      unfilteredEntries: [
        ...new Set(shownSections.flatMap((shown) => shown.entries)),
      ],
      items: buildListItems(shownSections, contents.pile, options),
    };
  }, [bookMatches, contents.pile, entries, options, query, section, sections]);
}
