import { syncRequestSchema } from '@book-lovers/core/wheel/sync-protocol';
import { createRouter } from '../../platform/http/trpc';
import { createLimitedProcedure } from '../auth/procedures';
import { syncWheel } from './sync-wheel';

const syncProcedure = createLimitedProcedure({
  maxConcurrentCount: 8,
  maxCountPerMinute: 1200,
  message: 'Your wheel is syncing too often. It will catch up in a minute.',
});

export const wheelRouter = createRouter({
  syncChanges: syncProcedure
    .input(syncRequestSchema)
    .mutation(({ ctx, input }) => syncWheel(ctx, ctx.memberId, input)),
});
