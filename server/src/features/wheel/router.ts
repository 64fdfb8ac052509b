import { syncRequestSchema } from '@book-lovers/core/wheel/sync-protocol';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import { syncWheel } from './sync-wheel';

export const wheelRouter = createRouter({
  syncChanges: memberProcedure
    .input(syncRequestSchema)
    .mutation(({ ctx, input }) => syncWheel(ctx, ctx.memberId, input)),
});
