import {
  bookInputSchema,
  bookKeyInputSchema,
  opinionQuerySchema,
} from '@book-lovers/core/discovery/book-page';
import { matchQuerySchema } from '@book-lovers/core/people/match';
import { memberInputSchema } from '@book-lovers/core/people/member-summary';
import { createRouter } from '../../platform/http/trpc';
import { createLimitedProcedure, memberProcedure } from '../auth/procedures';
import { getBookPage } from './book-page/book-page';
import {
  listCloseWanters,
  listOpinions,
  listReaders,
} from './book-page/book-readers';
import { getCommonBooks } from './matches/common-books';
import { listMatches } from './matches/list-matches';
import { listOtherReaders } from './matches/other-readers';
import { getMemberWheel, getMemberWheelPreview } from './member-wheel';
import type { PeopleIndex } from './people-index';
import { listSuggestions } from './suggestions/list-suggestions';
import { dismissSuggestion, restoreSuggestion } from './suggestions/own-books';
import { loadViewer } from './index/viewer';
import { waitForIndex } from './wait-for-index';

export function createPeopleRouter(peopleIndex: PeopleIndex) {
  /** Provides `ctx.viewer`. */
  const viewerProcedure = memberProcedure.use(async ({ ctx, next }) => {
    const viewer = await loadViewer(
      ctx.database,
      waitForIndex(peopleIndex),
      ctx.memberId,
    );
    return next({ ctx: { viewer } });
  });
  /** For the calls whose cost grows with a whole wheel. */
  const expensiveProcedure = createLimitedProcedure({
    maxConcurrentCount: 4,
    maxCountPerMinute: 300,
    message: "That's a lot at once. Try again in a moment.",
  });

  return createRouter({
    listMatches: viewerProcedure
      .input(matchQuerySchema)
      .query(({ ctx, input }) => listMatches(ctx.viewer, input)),

    listOtherReaders: memberProcedure.query(({ ctx }) =>
      listOtherReaders(ctx.database, ctx.memberId),
    ),

    getMemberWheelPreview: memberProcedure
      .input(memberInputSchema)
      .query(({ ctx, input }) =>
        getMemberWheelPreview(ctx, ctx.memberId, input.memberId),
      ),

    getMemberWheel: expensiveProcedure
      .input(memberInputSchema)
      .query(({ ctx, input }) =>
        getMemberWheel(ctx, ctx.memberId, input.memberId),
      ),

    getCommonBooks: viewerProcedure
      .input(memberInputSchema)
      .query(({ ctx, input }) =>
        getCommonBooks(ctx.database, ctx.viewer, input.memberId),
      ),

    getBookPage: viewerProcedure
      .input(bookKeyInputSchema)
      .query(({ ctx, input }) =>
        getBookPage(ctx.database, ctx.viewer, input.bookKey),
      ),

    listReaders: viewerProcedure
      .input(bookInputSchema)
      .query(({ ctx, input }) =>
        listReaders(ctx.database, ctx.viewer, input.bookId),
      ),

    listOpinions: viewerProcedure
      .input(opinionQuerySchema)
      .query(({ ctx, input }) => listOpinions(ctx.database, ctx.viewer, input)),

    listCloseWanters: viewerProcedure
      .input(bookInputSchema)
      .query(({ ctx, input }) =>
        listCloseWanters(ctx.database, ctx.viewer, input.bookId),
      ),

    listSuggestions: expensiveProcedure.query(
      async ({ ctx: { database, memberId } }) =>
        listSuggestions(
          database,
          await loadViewer(database, waitForIndex(peopleIndex), memberId),
        ),
    ),

    dismissSuggestion: memberProcedure
      .input(bookInputSchema)
      .mutation(({ ctx, input }) =>
        dismissSuggestion(ctx.database, ctx.memberId, input.bookId),
      ),

    restoreSuggestion: memberProcedure
      .input(bookInputSchema)
      .mutation(({ ctx, input }) =>
        restoreSuggestion(ctx.database, ctx.memberId, input.bookId),
      ),
  });
}
