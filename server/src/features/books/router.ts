import { idSchema } from '@book-lovers/core/id-schema';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { adminProcedure } from '../auth/procedures';
import {
  dismissDuplicatePair,
  listBookSummaries,
  listDuplicatePairs,
} from './duplicate-pairs';

const MAX_SUMMARY_COUNT = 100;

export const booksRouter = createRouter({
  listBookSummaries: adminProcedure
    .input(z.object({ bookIds: z.array(idSchema).max(MAX_SUMMARY_COUNT) }))
    .query(({ ctx, input }) => listBookSummaries(ctx.database, input.bookIds)),

  listDuplicatePairs: adminProcedure.query(({ ctx }) =>
    listDuplicatePairs(ctx.database),
  ),

  dismissDuplicatePair: adminProcedure
    .input(z.object({ bookIds: z.tuple([idSchema, idSchema]) }))
    .mutation(({ ctx, input }) =>
      dismissDuplicatePair(ctx.database, input.bookIds),
    ),
});
