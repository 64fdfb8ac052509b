import { randomUUID } from 'node:crypto';
import type { StoredBook } from '@book-lovers/core/books/book';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { ServerContext } from '../../../platform/context';
import type { DatabaseTransaction } from '../../../platform/database/database';
import { createGroupNotFoundError } from '../../access/room-access';
import { bookJson, isBookPublic } from '../../books/book-columns';
import { findBookId } from '../../books/resolve-books';
import { addBookToPile } from '../../wheel/add-book-to-pile';
import { commitServerChange } from '../../wheel/commit-changes';
import { createRefusalError } from '../../wheel/wheel-write';
import { lockWriter } from '../messages/write-access';
import { listGroups } from './read-groups';

/** Bounds `listGroups`, which has no pages. */
const MAX_GROUPS_PER_MEMBER = 200;

/** A transaction that acts for one member in one group. */
export interface GroupScope {
  transaction: DatabaseTransaction;
  memberId: string;
  groupId: string;
  now: Date;
}

/** Serializes changes to the group's members with each other and with its messages. */
export function lockGroup({
  transaction,
  groupId,
}: GroupScope): Promise<{ bookId: string }> {
  return transaction
    .selectFrom('room')
    .select('book_id as bookId')
    .where('id', '=', groupId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createGroupNotFoundError);
}

async function enforceMembershipLimit({
  transaction,
  memberId,
  groupId,
}: GroupScope): Promise<void> {
  const otherGroups = await transaction
    .selectFrom('group_member')
    .select('group_id')
    .where('member_id', '=', memberId)
    .where('status', '=', 'joined')
    .where('group_id', '<>', groupId)
    .execute();
  if (otherGroups.length >= MAX_GROUPS_PER_MEMBER) {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message: `You can be in ${MAX_GROUPS_PER_MEMBER} groups. Leave an old one first.`,
    });
  }
}

interface JoinRequest {
  bookId: string;
  shouldRevealPrivateBook: boolean;
}

/** Throws for a private entry, unless the member has agreed to reveal it. */
async function findRevealableEntry(
  { transaction, memberId }: GroupScope,
  { bookId, shouldRevealPrivateBook }: JoinRequest,
): Promise<{ id: string } | undefined> {
  const entry = await transaction
    .selectFrom('wheel_entry')
    .select(['id', 'is_private'])
    .where('member_id', '=', memberId)
    .where('book_id', '=', bookId)
    .executeTakeFirst();
  if (entry?.is_private && !shouldRevealPrivateBook) {
    throw new TRPCError({
      code: 'CONFLICT',
      message:
        'This book is private on your wheel. Joining would show the group that you have it, and how far you are.',
    });
  }
  return entry;
}

/** Invitees see a group's book and copy its wording, so it must be public. */
export async function getPublicBook(
  transaction: DatabaseTransaction,
  bookId: string,
): Promise<StoredBook> {
  const row = await transaction
    .selectFrom('book')
    .select([bookJson.as('book'), 'is_title_hidden'])
    .where('id', '=', bookId)
    .where(isBookPublic)
    .executeTakeFirst();
  if (!row) {
    throw new TRPCError({
      code: 'NOT_FOUND',
      message:
        'Other members have no way to see this book. Make it visible on your wheel first.',
    });
  }
  if (row.is_title_hidden) {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message:
        "An admin has hidden this book's title, so nobody can be invited to read it.",
    });
  }
  return row.book;
}

async function ensureEntry(
  scope: GroupScope,
  request: JoinRequest,
): Promise<void> {
  if (await findRevealableEntry(scope, request)) {
    return;
  }
  const { transaction, memberId } = scope;
  const book = await getPublicBook(transaction, request.bookId);
  // A private entry that predates the public book has a book id of its own.
  const facts = { ...book, id: null, workKey: null, isbn13: null };
  const ownBookId = await findBookId(transaction, facts, { memberId });
  const entry = ownBookId
    ? await findRevealableEntry(scope, { ...request, bookId: ownBookId })
    : undefined;
  if (!entry && !request.shouldRevealPrivateBook) {
    return addBookToPile(scope, book.id);
  }
  // Consent without an entry means that the device holds a private one, unsynced.
  const refusal = await commitServerChange(
    scope,
    entry
      ? { type: 'chooseBook', entryId: entry.id, book }
      : {
          type: 'addBook',
          entryId: randomUUID(),
          book,
          state: 'pile',
          isPrivate: true,
        },
  );
  if (refusal) {
    throw createRefusalError(refusal);
  }
}

/** Makes the member a member, and adds the book to their pile if they lack it. */
export async function addGroupMember(
  scope: GroupScope,
  request: JoinRequest,
): Promise<void> {
  const { transaction, memberId, groupId, now } = scope;
  const { shouldRevealPrivateBook } = request;
  await enforceMembershipLimit(scope);
  await ensureEntry(scope, request);
  await sql`
    insert into group_member
      (group_id, member_id, status, invited_at, reveals_private_book, join_order)
    select
      ${groupId}, ${memberId}, 'joined', ${now}, ${shouldRevealPrivateBook},
      coalesce(max(join_order), 0) + 1
    from group_member where group_id = ${groupId}
    on conflict (group_id, member_id) do update set
      status = 'joined',
      reveals_private_book = excluded.reveals_private_book,
      join_order = coalesce(group_member.join_order, excluded.join_order)
  `.execute(transaction);
}

/** A member may call it again, to repeat a lost request or to change their consent. */
export function joinGroup(
  { database, clock }: ServerContext,
  memberId: string,
  {
    groupId,
    shouldRevealPrivateBook,
  }: { groupId: string; shouldRevealPrivateBook: boolean },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const scope = { transaction, memberId, groupId, now: clock.now() };
    await lockWriter(transaction, memberId);
    const { bookId } = await lockGroup(scope);
    if ((await listGroups(transaction, memberId, { groupId })).length === 0) {
      throw createGroupNotFoundError();
    }
    await addGroupMember(scope, { bookId, shouldRevealPrivateBook });
  });
}

/** Does nothing for a member who is neither in the group nor invited to it. */
export async function endMembership(scope: GroupScope): Promise<void> {
  const { transaction, memberId, groupId } = scope;
  const key = { group_id: groupId, member_id: memberId };
  const membership = await transaction
    .selectFrom('group_member')
    .select('status')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  if (membership) {
    await lockGroup(scope);
    await transaction
      .updateTable('group_member')
      .set({ status: 'left', join_order: null, reveals_private_book: false })
      .where((builder) => builder.and(key))
      .execute();
  }
}

/** Also declines an invitation. The member's messages stay in the group. */
export function leaveGroup(
  { database, clock }: ServerContext,
  memberId: string,
  groupId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockWriter(transaction, memberId);
    await endMembership({ transaction, memberId, groupId, now: clock.now() });
  });
}
