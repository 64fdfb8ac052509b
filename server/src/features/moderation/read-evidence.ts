import type { Channel } from '@book-lovers/core/chat/channel';
import type {
  ReportSubject,
  ReportTarget,
} from '@book-lovers/core/moderation/report';
import { TRPCError } from '@trpc/server';
import type { Database } from '../../platform/database/database';
import { getNamedMember, isVisibleTo } from '../access/visibility';
import { isBookPublic } from '../books/book-columns';
import { findVisibleMessage } from '../chat/messages/read-messages';

const MESSAGE_SUBJECTS: Record<Channel['kind'], ReportSubject> = {
  room: 'roomMessage',
  group: 'groupMessage',
  conversation: 'directMessage',
};

export interface Reporter {
  memberId: string;
  isAdmin: boolean;
}

/** The columns of a report that describe its target. */
export interface Evidence {
  subject: ReportSubject;
  reported_text: string;
  reported_id?: string;
  message_id?: string;
  entry_id?: string;
  book_id?: string;
  book_title?: string;
}

/** Omits a book that only private entries hold, which an admin may not see. */
function findBookColumns(
  database: Database,
  bookId: string | null,
): Promise<Pick<Evidence, 'book_id' | 'book_title'> | undefined> {
  return database
    .selectFrom('book')
    .select(['id as book_id', 'title as book_title'])
    .where('id', '=', bookId)
    .where(isBookPublic)
    .executeTakeFirst();
}

async function findMessageEvidence(
  database: Database,
  reporter: Reporter,
  messageId: string,
): Promise<Evidence | undefined> {
  const message = await findVisibleMessage(
    database,
    reporter.memberId,
    messageId,
  );
  if (!message) {
    return undefined;
  }
  return {
    subject: MESSAGE_SUBJECTS[message.channel.kind],
    reported_text: [message.body, message.book?.title]
      .filter(Boolean)
      .join('\n'),
    reported_id: message.author?.id,
    message_id: message.id,
    ...(await findBookColumns(database, message.roomBookId)),
  };
}

async function findEntryEvidence(
  database: Database,
  reporter: Reporter,
  {
    kind,
    memberId,
    bookId,
  }: Extract<ReportTarget, { kind: 'note' | 'review' }>,
): Promise<Evidence | undefined> {
  const entry = await database
    .selectFrom('public_entry')
    .select(['id', 'note', 'review'])
    .where('member_id', '=', memberId)
    .where('book_id', '=', bookId)
    .$if(!reporter.isAdmin, (query) =>
      query.where(isVisibleTo(reporter.memberId, memberId)),
    )
    .executeTakeFirst();
  const text = entry?.[kind];
  if (!text) {
    return undefined;
  }
  return {
    subject: kind,
    reported_text: text,
    reported_id: memberId,
    entry_id: entry.id,
    ...(await findBookColumns(database, bookId)),
  };
}

async function findTitleEvidence(
  database: Database,
  bookId: string,
): Promise<Evidence | undefined> {
  const book = await database
    .selectFrom('book')
    .select(['title', 'series', 'authors', 'source'])
    .where('id', '=', bookId)
    .where(isBookPublic)
    .executeTakeFirst();
  if (!book) {
    return undefined;
  }
  if (book.source !== 'manual') {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message:
        'This title comes from a catalogue, not from a member. You can tell us about it under Feedback.',
    });
  }
  const holders = await database
    .selectFrom('public_entry')
    .select('member_id')
    .where('book_id', '=', bookId)
    .limit(2)
    .execute();
  return {
    subject: 'title',
    reported_text: [book.title, book.series, book.authors.join(', ')]
      .filter(Boolean)
      .join('\n'),
    // Among several holders, nobody can be named as the title's author.
    reported_id: holders.length === 1 ? holders[0]?.member_id : undefined,
    book_id: bookId,
  };
}

async function findEvidence(
  database: Database,
  reporter: Reporter,
  target: ReportTarget,
): Promise<Evidence | undefined> {
  switch (target.kind) {
    case 'member': {
      const { id, displayName, bio } = await getNamedMember(
        database,
        target.memberId,
      );
      return {
        subject: 'member',
        reported_text: [displayName, bio].filter(Boolean).join('\n'),
        reported_id: id,
      };
    }
    case 'message':
      return findMessageEvidence(database, reporter, target.messageId);
    case 'note':
    case 'review':
      return findEntryEvidence(database, reporter, target);
    case 'title':
      return findTitleEvidence(database, target.bookId);
  }
}

/** Copies the reported text, if the reporter may see it. */
export async function readEvidence(
  database: Database,
  reporter: Reporter,
  target: ReportTarget,
): Promise<Evidence> {
  const evidence = await findEvidence(database, reporter, target);
  if (!evidence) {
    throw new TRPCError({
      code: 'NOT_FOUND',
      message: `This ${target.kind} isn't available.`,
    });
  }
  return evidence;
}
