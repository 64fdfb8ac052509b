import { isbnLookupSchema } from '@book-lovers/core/books/book-query';
import { idSchema } from '@book-lovers/core/id-schema';
import { reportInputSchema } from '@book-lovers/core/moderation/report';
import { memberInputSchema } from '@book-lovers/core/people/member-summary';
import { TRPCError } from '@trpc/server';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { adminProcedure, memberProcedure } from '../auth/procedures';
import { detachIsbn } from '../books/isbns';
import { adminCursorSchema } from './admin-page';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { createReport } from './create-report';
import { setReportedTextHidden } from './hide-text';
import { listFeedback } from './list-feedback';
import { mergeBooks } from './merge-books';
import {
  listReportedMemberMessages,
  listReports,
  removeReportedMessage,
  setReportResolved,
} from './review-reports';
import {
  listSuspendedMembers,
  restoreMember,
  suspendMember,
} from './suspensions';

const bookMergeSchema = z
  .object({ sourceBookId: idSchema, targetBookId: idSchema })
  .refine(
    ({ sourceBookId, targetBookId }) => sourceBookId !== targetBookId,
    'Choose two different books.',
  );

export const moderationRouter = createRouter({
  blockMember: memberProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) =>
      blockMember(ctx.database, ctx.memberId, input.memberId),
    ),

  unblockMember: memberProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) =>
      unblockMember(ctx.database, ctx.memberId, input.memberId),
    ),

  listBlockedMembers: memberProcedure.query(({ ctx }) =>
    listBlockedMembers(ctx.database, ctx.memberId),
  ),

  createReport: memberProcedure
    .input(reportInputSchema)
    .mutation(({ ctx, input }) =>
      createReport(
        ctx,
        { memberId: ctx.memberId, isAdmin: ctx.isAdmin },
        input,
      ),
    ),

  listReports: adminProcedure
    .input(z.object({ isResolved: z.boolean(), cursor: adminCursorSchema }))
    .query(({ ctx, input }) => listReports(ctx.database, input)),

  removeReportedMessage: adminProcedure
    .input(z.object({ reportId: z.int() }))
    .mutation(({ ctx, input }) =>
      removeReportedMessage(ctx.database, input.reportId),
    ),

  listReportedMemberMessages: adminProcedure
    .input(z.object({ reportId: z.int() }))
    .query(({ ctx, input }) =>
      listReportedMemberMessages(ctx.database, input.reportId),
    ),

  setReportedTextHidden: adminProcedure
    .input(z.object({ reportId: z.int(), isHidden: z.boolean() }))
    .mutation(({ ctx, input }) =>
      setReportedTextHidden(ctx, input.reportId, input.isHidden),
    ),

  setReportResolved: adminProcedure
    .input(z.object({ reportId: z.int(), isResolved: z.boolean() }))
    .mutation(({ ctx, input }) =>
      setReportResolved(ctx, input.reportId, input.isResolved),
    ),

  suspendMember: adminProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) => suspendMember(ctx, input.memberId)),

  restoreMember: adminProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) => restoreMember(ctx.database, input.memberId)),

  listSuspendedMembers: adminProcedure.query(({ ctx }) =>
    listSuspendedMembers(ctx.database),
  ),

  listFeedback: adminProcedure
    .input(z.object({ cursor: adminCursorSchema }))
    .query(({ ctx, input }) => listFeedback(ctx.database, input.cursor)),

  detachIsbn: adminProcedure
    .input(isbnLookupSchema)
    .mutation(async ({ ctx, input }) => {
      const isDetached = await ctx.database
        .transaction()
        .execute((transaction) => detachIsbn(transaction, input.isbn13));
      if (!isDetached) {
        throw new TRPCError({
          code: 'NOT_FOUND',
          message: 'No book has that ISBN.',
        });
      }
    }),

  mergeBooks: adminProcedure
    .input(bookMergeSchema)
    .mutation(({ ctx, input }) => mergeBooks(ctx, input)),
});
