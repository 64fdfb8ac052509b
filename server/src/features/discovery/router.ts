import { matchQuerySchema } from '@book-lovers/core/people/match';
import { memberInputSchema } from '@book-lovers/core/people/member-summary';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import { getCommonBooks } from './common-books';
import { listMatches } from './list-matches';
import { getMemberWheel } from './member-wheel';
import type { PeopleIndex } from './people-index';
import { summarizeReaders } from '../access/readers';
import { waitForIndex } from './wait-for-index';

export function createPeopleRouter(peopleIndex: PeopleIndex) {
  return createRouter({
    listMatches: memberProcedure
      .input(matchQuerySchema)
      .query(async ({ ctx: { database, memberId }, input }) => {
        const index = await waitForIndex(peopleIndex);
        return listMatches({ database, index, viewerId: memberId }, input);
      }),

    getMemberWheel: memberProcedure
      .input(memberInputSchema)
      .query(({ ctx, input }) =>
        getMemberWheel(ctx, ctx.memberId, input.memberId),
      ),

    getCommonBooks: memberProcedure
      .input(memberInputSchema)
      .query(({ ctx, input }) =>
        getCommonBooks(ctx.database, ctx.memberId, input.memberId),
      ),

    listReaders: memberProcedure
      .input(z.object({ bookId: z.uuid() }))
      .query(({ ctx, input }) =>
        summarizeReaders(ctx.database, ctx.memberId, input.bookId),
      ),
  });
}
