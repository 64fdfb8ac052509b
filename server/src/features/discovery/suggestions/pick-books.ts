import { NO_GROUP, toAuthorKey, type BookTable } from '../index/book-table';
import { selectTopIndexes } from '../index/select-top';
import type { Viewer } from '../index/viewer';
import { findEndorsers, type Endorsers } from './find-endorsers';
import type { OwnBook } from './own-books';
import { predictBooks } from './predict-books';

/** A series is better started at its first book. */
const SEQUEL_FACTOR = 0.5;

export interface BookPick extends Endorsers {
  bookId: string;
}

type ListName = 'newAuthors' | 'pileBets';

function listOwnAuthors(books: BookTable, ownBooks: OwnBook[]): number[] {
  return ownBooks.map(({ bookId, authors }) => {
    const bookIndex = books.bookIds.findIndex(bookId);
    return bookIndex === undefined
      ? (books.authorKeys.findIndex(toAuthorKey(authors)) ?? NO_GROUP)
      : books.getAuthorIndex(bookIndex);
  });
}

/** Keeps the score of the best book by each author who is not in `ownBooks`. */
function scoreNewAuthors(
  books: BookTable,
  ownBooks: OwnBook[],
  bookScores: Float32Array,
): Float32Array {
  const bestScores = new Float32Array(books.authorKeys.ids.length);
  const bestBooks = new Int32Array(bestScores.length);
  const { ids } = books.bookIds;
  for (let book = 0; book < bookScores.length; book += 1) {
    const factor = books.isSequel(book) ? SEQUEL_FACTOR : 1;
    const score = (bookScores[book] ?? 0) * factor;
    if (score <= 0) {
      continue;
    }
    const author = books.getAuthorIndex(book);
    const bestScore = bestScores[author] ?? 0;
    const isBest =
      score === bestScore
        ? (ids[book] ?? '') < (ids[bestBooks[author] ?? 0] ?? '')
        : score > bestScore;
    if (isBest) {
      bestScores[author] = score;
      bestBooks[author] = book;
    }
  }
  for (const author of [NO_GROUP, ...listOwnAuthors(books, ownBooks)]) {
    bestScores[author] = 0;
  }

  const scores = new Float32Array(bookScores.length);
  for (let author = 0; author < bestScores.length; author += 1) {
    const score = bestScores[author] ?? 0;
    if (score > 0) {
      scores[bestBooks[author] ?? 0] = score;
    }
  }
  return scores;
}

function scorePile(
  books: BookTable,
  ownBooks: OwnBook[],
  bookScores: Float32Array,
): Float32Array {
  const scores = new Float32Array(bookScores.length);
  for (const { bookId, state } of ownBooks) {
    const book = books.bookIds.findIndex(bookId);
    if (state === 'pile' && book !== undefined) {
      scores[book] = bookScores[book] ?? 0;
    }
  }
  return scores;
}

/** Picks the books that similar readers speak for, best first. */
export function pickBooks(
  viewer: Viewer,
  ownBooks: OwnBook[],
  limits: Record<ListName, number>,
): Record<ListName, BookPick[]> {
  const { books } = viewer.index;
  const { bookScores, neighbors } = predictBooks(viewer, ownBooks);
  const libraries = neighbors.map((memberIndex) => ({
    memberIndex,
    library: viewer.index.getLibrary(memberIndex),
  }));

  function pickBest(scores: Float32Array, limit: number): BookPick[] {
    const picks: BookPick[] = [];
    for (const book of selectTopIndexes(scores, books.bookIds.ids, { limit })) {
      const citedBookIds = picks.flatMap((pick) => pick.sharedBookId ?? []);
      const endorsers = findEndorsers(viewer, libraries, book, citedBookIds);
      if (endorsers) {
        picks.push({ bookId: books.bookIds.getId(book), ...endorsers });
      }
    }
    return picks;
  }

  return {
    newAuthors: pickBest(
      scoreNewAuthors(books, ownBooks, bookScores),
      limits.newAuthors,
    ),
    pileBets: pickBest(scorePile(books, ownBooks, bookScores), limits.pileBets),
  };
}
