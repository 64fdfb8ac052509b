import type {
  BookSample,
  CommonBooks,
} from '@book-lovers/core/discovery/common-books';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { getVisibleMember } from '../../access/visibility';
import { bookJson } from '../../books/book-columns';
import { getRating, isLoved, isReading } from '../index/packed-entry';
import { findRecords } from '../index/find-records';
import type { Viewer } from '../index/viewer';
import {
  listSharedBooks,
  selectBestReasons,
  type SharedBook,
} from './shared-books';

const SAMPLE_SIZE = 20;
const MIN_DISAGREEMENT_STARS = 2;

type SharedGroup = Exclude<keyof CommonBooks, 'onBothPiles' | 'sharedCount'>;

function getGroup({ viewerEntry, memberEntry }: SharedBook): SharedGroup {
  if (isReading(viewerEntry) && isReading(memberEntry)) {
    return 'bothReading';
  }
  if (isLoved(viewerEntry) && isLoved(memberEntry)) {
    return 'bothLoved';
  }
  const viewerRating = getRating(viewerEntry);
  const memberRating = getRating(memberEntry);
  const isDisagreement =
    Math.min(viewerRating, memberRating) > 0 &&
    Math.abs(viewerRating - memberRating) >= MIN_DISAGREEMENT_STARS;
  return isDisagreement ? 'disagreements' : 'otherShared';
}

async function sampleSharedBooks(
  database: Database,
  viewerId: string,
  sharedBooks: SharedBook[],
  group: SharedGroup,
): Promise<BookSample> {
  const groupBooks = sharedBooks.filter((book) => getGroup(book) === group);
  const bestBooks = selectBestReasons(groupBooks, SAMPLE_SIZE);
  const { booksById } = await findRecords(database, viewerId, {
    bookIds: bestBooks.map(({ bookId }) => bookId),
    bookJson,
  });
  return {
    totalCount: groupBooks.length,
    items: bestBooks.flatMap(({ bookId, viewerEntry, memberEntry }) => {
      const book = booksById.get(bookId);
      const viewerRating = getRating(viewerEntry) || null;
      const memberRating = getRating(memberEntry) || null;
      return book ? { book, viewerRating, memberRating } : [];
    }),
  };
}

/** In the order of the viewer's pile. */
async function sampleBooksOnBothPiles(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<BookSample> {
  const rows = await database
    .selectFrom('public_entry as own')
    .innerJoin('public_entry as theirs', 'theirs.book_id', 'own.book_id')
    .innerJoin('book', 'book.id', 'own.book_id')
    .select([bookJson.as('book'), sql<number>`count(*) over ()`.as('count')])
    .where('own.member_id', '=', viewerId)
    .where('own.state', '=', 'pile')
    .where('theirs.member_id', '=', memberId)
    .where('theirs.state', '=', 'pile')
    .orderBy('own.pile_position')
    .limit(SAMPLE_SIZE)
    .execute();
  return {
    totalCount: rows[0]?.count ?? 0,
    items: rows.map(({ book }) => ({
      book,
      viewerRating: null,
      memberRating: null,
    })),
  };
}

export async function getCommonBooks(
  database: Database,
  viewer: Viewer,
  memberId: string,
): Promise<CommonBooks> {
  await getVisibleMember(database, viewer.id, memberId);
  const books = listSharedBooks(
    viewer,
    viewer.index.members.getIndex(memberId),
  );
  const [bothLoved, bothReading, disagreements, otherShared, onBothPiles] =
    await Promise.all([
      sampleSharedBooks(database, viewer.id, books, 'bothLoved'),
      sampleSharedBooks(database, viewer.id, books, 'bothReading'),
      sampleSharedBooks(database, viewer.id, books, 'disagreements'),
      sampleSharedBooks(database, viewer.id, books, 'otherShared'),
      sampleBooksOnBothPiles(database, viewer.id, memberId),
    ]);
  return {
    bothLoved,
    bothReading,
    disagreements,
    otherShared,
    onBothPiles,
    sharedCount: books.length,
  };
}
