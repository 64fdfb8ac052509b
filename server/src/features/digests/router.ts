import { digestPreferencesSchema } from '@book-lovers/core/members/digest-preferences';
import { createRouter } from '../../platform/http/trpc';
import { getCurrentMember } from '../auth/current-member';
import { memberProcedure } from '../auth/procedures';
import { updateDigestPreferences } from './preferences';

export const digestsRouter = createRouter({
  updatePreferences: memberProcedure
    .input(digestPreferencesSchema)
    .mutation(async ({ ctx, input }) => {
      await updateDigestPreferences(ctx, ctx.memberId, input);
      return getCurrentMember(ctx, ctx.memberId);
    }),
});
