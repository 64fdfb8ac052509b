import type { StoredBook } from '@book-lovers/core/books/book';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { listBookReaders } from '../../access/readers';
import {
  bookRoomMemberships,
  createRoomNotFoundError,
  getChannelViewer,
  type AccessLevel,
} from '../../access/room-access';
import { isVisibleTo } from '../../access/visibility';
import { ownBookJson } from '../../books/book-columns';
import { resolveBookId } from '../../books/redirects';
import { limitToPage, toListPage, type ListPage } from '../messages/list-page';
import { isMutedBy } from './room-activity';

const MAX_LISTED_MEMBER_COUNT = 20;

interface RoomRow {
  /** After a merge, its id differs from the one requested. */
  book: StoredBook;
  /** The books merged into `book`, under whose ids a device may hold drafts. */
  formerBookIds: string[];
  access: AccessLevel;
  isMuted: boolean;
}

export interface Room extends RoomRow {
  /** The other members whom the viewer may see in the room. */
  otherMemberCount: number;
  /** The first MAX_LISTED_MEMBER_COUNT of them. */
  otherMembers: MemberSummary[];
}

export interface RoomMember extends MemberSummary {
  state: EntryState;
}

export async function getRoom(
  database: Database,
  viewerId: string,
  requestedBookId: string,
): Promise<Room> {
  const bookId = await resolveBookId(database, requestedBookId);
  const { rows } = await sql<RoomRow>`
    select
      ${ownBookJson} as book,
      array(
        select book_id from book_redirect where target_book_id = book.id
      ) as "formerBookIds",
      level as access,
      ${isMutedBy(viewerId)} as "isMuted"
    from ${bookRoomMemberships} as membership
    join wheel_entry using (member_id, book_id)
    join book on book.id = room_id
    where member_id = ${viewerId} and room_id = ${bookId}
  `.execute(database);
  const [room] = rows;
  if (!room) {
    throw createRoomNotFoundError();
  }
  const readers = await listBookReaders(database, {
    viewerId,
    bookId,
    states: ['reading', 'shelf'],
    limit: MAX_LISTED_MEMBER_COUNT,
  });
  return {
    ...room,
    otherMemberCount: readers.count,
    otherMembers: readers.members,
  };
}

/** Lists who is reading the book, then who has read it, then who wants to. */
export async function listRoomMembers(
  database: Database,
  viewerId: string,
  { bookId, offset }: { bookId: string; offset: number },
): Promise<ListPage<RoomMember>> {
  await getChannelViewer(database, viewerId, { kind: 'room', id: bookId });
  const order = sql`array_position(array['reading', 'shelf', 'pile'], state), member_id`;
  const { rows } = await sql<RoomMember>`
    select member.id, display_name as "displayName", state
    from (
      select member_id, state from public_entry
      where book_id = ${bookId}
        and member_id <> ${viewerId}
        and ${isVisibleTo(viewerId, sql.ref('public_entry.member_id'))}
      order by ${order}
      ${limitToPage(offset)}
    ) as reader
    join member on member.id = member_id
    order by ${order}
  `.execute(database);
  return toListPage(rows, offset);
}
