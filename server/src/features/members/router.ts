import { feedbackSchema } from '@book-lovers/core/members/feedback';
import { profileSchema } from '@book-lovers/core/members/profile';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { getCurrentMember } from '../auth/current-member';
import { resetInviteCode } from '../auth/invites';
import { memberProcedure, sessionProcedure } from '../auth/procedures';
import { saveFeedback } from './feedback';
import { setAllowsNewConversations, updateProfile } from './profile';

export const membersRouter = createRouter({
  getCurrentMember: sessionProcedure.query(({ ctx }) =>
    getCurrentMember(ctx, ctx.memberId),
  ),

  updateProfile: sessionProcedure
    .input(profileSchema)
    .mutation(async ({ ctx, input }) => {
      await updateProfile(ctx, ctx.memberId, input);
      return getCurrentMember(ctx, ctx.memberId);
    }),

  updatePrivacy: memberProcedure
    .input(z.object({ allowsNewConversations: z.boolean() }))
    .mutation(async ({ ctx, input: { allowsNewConversations } }) => {
      await setAllowsNewConversations(
        ctx,
        ctx.memberId,
        allowsNewConversations,
      );
      return getCurrentMember(ctx, ctx.memberId);
    }),

  resetInviteCode: memberProcedure.mutation(async ({ ctx }) => {
    await resetInviteCode(ctx, ctx.memberId);
    return getCurrentMember(ctx, ctx.memberId);
  }),

  sendFeedback: memberProcedure
    .input(feedbackSchema)
    .mutation(({ ctx, input }) => saveFeedback(ctx, ctx.memberId, input.body)),
});
