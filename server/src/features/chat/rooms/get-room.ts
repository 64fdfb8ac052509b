import type { StoredBook } from '@book-lovers/core/books/book';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import type { Database } from '../../../platform/database/database';
import { bookJson } from '../../books/book-columns';
import { listBookReaders } from '../../access/readers';
import {
  createRoomNotFoundError,
  toAccessLevel,
  type AccessLevel,
} from '../../access/room-access';

const MAX_LISTED_MEMBER_COUNT = 20;

export interface Room {
  book: StoredBook;
  access: AccessLevel;
  /** The other members whom the viewer may see in the room. */
  otherMemberCount: number;
  /** The first MAX_LISTED_MEMBER_COUNT of them. */
  otherMembers: MemberSummary[];
}

export async function getRoom(
  database: Database,
  viewerId: string,
  bookId: string,
): Promise<Room> {
  const { book, state } = await database
    .selectFrom('wheel_entry')
    .innerJoin('book', 'book.id', 'book_id')
    .select([bookJson.as('book'), 'state'])
    .where('member_id', '=', viewerId)
    .where('book_id', '=', bookId)
    .executeTakeFirstOrThrow(createRoomNotFoundError);
  const readers = await listBookReaders(database, {
    viewerId,
    bookId,
    states: ['reading', 'shelf'],
    limit: MAX_LISTED_MEMBER_COUNT,
  });
  return {
    book,
    access: toAccessLevel(state),
    otherMemberCount: readers.count,
    otherMembers: readers.members,
  };
}
