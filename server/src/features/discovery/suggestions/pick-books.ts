import { NO_GROUP, toAuthorKeys, type BookTable } from '../index/book-table';
import { selectTopIndexes } from '../index/select-top';
import type { Viewer } from '../index/viewer';
import { findEndorsers, type Endorsers } from './find-endorsers';
import type { OwnLibrary } from './own-library';
import { predictBooks } from './predict-books';

/** A series is better started at its first book. */
const SEQUEL_FACTOR = 0.5;
const CANDIDATES_PER_SCAN = 50;

export interface BookPick extends Endorsers {
  bookId: string;
}

type ListName = 'newAuthors' | 'pileBets';

/** Returns 1 by the index of each author whom the viewer has, and for NO_GROUP. */
function flagOwnAuthors(
  books: BookTable,
  { bookIndexes, unindexedAuthors }: OwnLibrary,
): Uint8Array {
  const flags = new Uint8Array(books.authorKeys.ids.length);
  flags[NO_GROUP] = 1;
  for (const book of bookIndexes) {
    for (const author of books.listAuthorIndexes(book)) {
      flags[author] = 1;
    }
  }
  for (const key of unindexedAuthors.flatMap(toAuthorKeys)) {
    flags[books.authorKeys.findIndex(key) ?? NO_GROUP] = 1;
  }
  return flags;
}

function scoreNewAuthorBooks(
  books: BookTable,
  bookScores: Float32Array,
  ownAuthorFlags: Uint8Array,
): Float32Array {
  const scores = new Float32Array(bookScores.length);
  for (let book = 0; book < scores.length; book += 1) {
    const score = bookScores[book] ?? 0;
    if (score > 0 && !ownAuthorFlags[books.getAuthorIndex(book)]) {
      scores[book] = books.isSequel(book) ? score * SEQUEL_FACTOR : score;
    }
  }
  return scores;
}

/** Returns the best books whose authors are unflagged, and flags those authors. */
function selectNewAuthorBooks(
  books: BookTable,
  bookScores: Float32Array,
  authorFlags: Uint8Array,
  limit: number,
): number[] {
  const scores = scoreNewAuthorBooks(books, bookScores, authorFlags);
  const selectedBooks: number[] = [];
  let candidates: number[];
  do {
    candidates = selectTopIndexes(scores, books.bookIds.ids, {
      limit: CANDIDATES_PER_SCAN,
    });
    for (const book of candidates) {
      scores[book] = 0;
      const authors = books.listAuthorIndexes(book);
      if (authors.every((author) => !authorFlags[author])) {
        authors.forEach((author) => (authorFlags[author] = 1));
        selectedBooks.push(book);
      }
    }
  } while (selectedBooks.length < limit && candidates.length > 0);
  return selectedBooks.slice(0, limit);
}

function selectPileBooks(
  books: BookTable,
  bookScores: Float32Array,
  { pileIndexes }: OwnLibrary,
  limit: number,
): number[] {
  const scores = Float32Array.from(
    pileIndexes,
    (book) => bookScores[book] ?? 0,
  );
  const ids = pileIndexes.map((book) => books.bookIds.getId(book));
  return selectTopIndexes(scores, ids, { limit }).flatMap(
    (offset) => pileIndexes[offset] ?? [],
  );
}

/** Picks the books that similar readers speak for, best first. */
export function pickBooks(
  viewer: Viewer,
  ownLibrary: OwnLibrary,
  limits: Record<ListName, number>,
): Record<ListName, BookPick[]> {
  const { books } = viewer.index;
  const { bookScores, neighbors } = predictBooks(viewer, ownLibrary.affinities);
  const libraries = neighbors.map((memberIndex) => ({
    memberIndex,
    library: viewer.index.getLibrary(memberIndex),
  }));

  function addEndorsers(bookIndexes: number[]): BookPick[] {
    const picks: BookPick[] = [];
    for (const book of bookIndexes) {
      const citedBookIds = picks.flatMap((pick) => pick.sharedBookId ?? []);
      const endorsers = findEndorsers(viewer, libraries, book, citedBookIds);
      if (endorsers) {
        picks.push({ bookId: books.bookIds.getId(book), ...endorsers });
      }
    }
    return picks;
  }

  const authorFlags = flagOwnAuthors(books, ownLibrary);
  return {
    newAuthors: addEndorsers(
      selectNewAuthorBooks(books, bookScores, authorFlags, limits.newAuthors),
    ),
    pileBets: addEndorsers(
      selectPileBooks(books, bookScores, ownLibrary, limits.pileBets),
    ),
  };
}
