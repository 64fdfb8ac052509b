import { NO_GROUP, toAuthorKeys, type BookTable } from '../index/book-table';
import { selectTopIndexes } from '../index/select-top';
import type { Viewer } from '../index/viewer';
import type { OwnLibrary } from './own-library';
import { PickList, type BookPick } from './pick-list';
import { predictBooks } from './predict-books';

/** A series is better started at its first book. */
const SEQUEL_FACTOR = 0.5;
const CANDIDATES_PER_SCAN = 50;
/** One scan is enough unless a few authors have most of its candidates. */
const MAX_SCAN_COUNT = 10;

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

function discountSequels(
  books: BookTable,
  bookScores: Float32Array,
): Float32Array {
  const scores = new Float32Array(bookScores.length);
  for (let book = 0; book < scores.length; book += 1) {
    const factor = books.isSequel(book) ? SEQUEL_FACTOR : 1;
    scores[book] = (bookScores[book] ?? 0) * factor;
  }
  return scores;
}

function zeroFlaggedAuthors(
  scores: Float32Array,
  authors: Int32Array,
  authorFlags: Uint8Array,
): void {
  for (let book = 0; book < scores.length; book += 1) {
    if (authorFlags[authors[book] ?? NO_GROUP]) {
      scores[book] = 0;
    }
  }
}

/** Adds the best books whose authors are unflagged, and flags those authors. */
function pickNewAuthors(
  picks: PickList,
  books: BookTable,
  bookScores: Float32Array,
  authorFlags: Uint8Array,
): void {
  const scores = discountSequels(books, bookScores);
  for (let count = 0; count < MAX_SCAN_COUNT && !picks.isFull; count += 1) {
    zeroFlaggedAuthors(scores, books.getAuthorColumn(), authorFlags);
    const candidates = selectTopIndexes(scores, books.bookIds.ids, {
      limit: CANDIDATES_PER_SCAN,
    });
    for (const book of candidates) {
      scores[book] = 0;
      const authors = books.listAuthorIndexes(book);
      const isNew = authors.every((author) => !authorFlags[author]);
      if (isNew && picks.tryAddBook(book)) {
        authors.forEach((author) => (authorFlags[author] = 1));
      }
    }
  }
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

  const newAuthors = new PickList(viewer, libraries, limits.newAuthors);
  pickNewAuthors(
    newAuthors,
    books,
    bookScores,
    flagOwnAuthors(books, ownLibrary),
  );
  const pileBets = new PickList(viewer, libraries, limits.pileBets);
  for (const book of selectPileBooks(
    books,
    bookScores,
    ownLibrary,
    limits.pileBets,
  )) {
    pileBets.tryAddBook(book);
  }
  return { newAuthors: newAuthors.items, pileBets: pileBets.items };
}
