import type { HiddenTextKind } from '@book-lovers/core/activity/activity-line';
import { TRPCError } from '@trpc/server';
import { sql, type Expression } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { DatabaseTransaction } from '../../platform/database/database';
import { refreshSharedBooks } from '../books/shared-wording';
import { beginWheelWrite } from '../wheel/wheel-write';
import { getReportRow, type ReportRow } from './review-reports';

interface Decision {
  transaction: DatabaseTransaction;
  report: ReportRow;
  isHidden: boolean;
  now: Date;
}

/** Adds or withdraws the Activity line that tells the entries' owners. */
async function updateOwnerNotices(
  { transaction, isHidden, now }: Decision,
  kind: HiddenTextKind,
  entryCondition: Expression<boolean>,
): Promise<void> {
  const entries = sql`(select member_id, book_id from wheel_entry where ${entryCondition})`;
  await sql`
    delete from activity_event
    where kind = ${kind} and (member_id, book_id) in ${entries}
  `.execute(transaction);
  if (isHidden) {
    await sql`
      insert into activity_event (member_id, book_id, kind, created_at)
      select member_id, book_id, ${kind}, ${now} from ${entries} as entry
    `.execute(transaction);
  }
}

/** Allowing a text again does not show it: that is its author's choice. */
async function setEntryTextHidden(
  decision: Decision,
  field: 'note' | 'review',
): Promise<void> {
  const { transaction, report, isHidden, now } = decision;
  const authorId = report.reported_id;
  if (authorId === null) {
    return;
  }
  const { version } = await beginWheelWrite(transaction, authorId, now);
  const textHash = sql<Buffer>`hash_text(${report.reported_text})`;
  const isReportedEntry = sql<boolean>`(
    member_id = ${authorId}
    and (id = ${report.entry_id} or ${sql.ref(field)} = ${report.reported_text})
  )`;

  if (isHidden) {
    await transaction
      .insertInto('hidden_text')
      .values({ member_id: authorId, text_hash: textHash })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction
      .updateTable('wheel_entry')
      .set(`is_${field}_shared`, false)
      .set({ version })
      .where(isReportedEntry)
      .execute();
  } else {
    await transaction
      .deleteFrom('hidden_text')
      .where('member_id', '=', authorId)
      .where('text_hash', '=', textHash)
      .execute();
  }
  await updateOwnerNotices(decision, `${field}Hidden`, isReportedEntry);
}

/** A trigger replaces the book's wording while `is_title_hidden` is set. */
async function setTitleHidden(decision: Decision): Promise<void> {
  const { transaction, report, isHidden } = decision;
  const book = await transaction
    .updateTable('book')
    .set({ is_title_hidden: isHidden })
    .where('id', '=', report.book_id)
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new TRPCError({
          code: 'NOT_FOUND',
          message: 'This book no longer exists.',
        }),
    );
  await refreshSharedBooks(transaction, [book.id]);
  await updateOwnerNotices(
    decision,
    'titleHidden',
    sql`book_id = ${book.id} and not is_private`,
  );
}

/** Takes a report's id, so that an admin can hide only what was reported. */
export function setReportedTextHidden(
  { database, clock }: ServerContext,
  reportId: number,
  isHidden: boolean,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const report = await getReportRow(transaction, reportId);
    const decision = { transaction, report, isHidden, now: clock.now() };
    if (report.subject === 'note' || report.subject === 'review') {
      return setEntryTextHidden(decision, report.subject);
    }
    if (report.subject === 'title') {
      return setTitleHidden(decision);
    }
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: "This report isn't about a note, a review or a title.",
    });
  });
}
