import { feedbackSchema } from '@book-lovers/core/members/feedback';
import { inviteSchema } from '@book-lovers/core/members/invite-code';
import {
  privacyChangesSchema,
  profileSchema,
} from '@book-lovers/core/members/profile';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { getCurrentMember } from '../auth/current-member';
import { resetInviteCode } from '../auth/invites';
import { memberProcedure, sessionProcedure } from '../auth/procedures';
import { acceptInvite } from './accept-invite';
import { deleteAccount } from './delete-account';
import { saveFeedback } from './feedback';
import { updatePrivacy, updateProfile } from './profile';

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
    .input(privacyChangesSchema)
    .mutation(async ({ ctx, input }) => {
      await updatePrivacy(ctx, ctx.memberId, input);
      return getCurrentMember(ctx, ctx.memberId);
    }),

  resetInviteCode: memberProcedure.mutation(async ({ ctx }) => {
    await resetInviteCode(ctx, ctx.memberId);
    return getCurrentMember(ctx, ctx.memberId);
  }),

  acceptInvite: memberProcedure
    .input(inviteSchema)
    .mutation(({ ctx, input }) =>
      acceptInvite(ctx, ctx.memberId, input.inviteCode),
    ),

  sendFeedback: memberProcedure
    .input(feedbackSchema)
    .mutation(({ ctx, input }) => saveFeedback(ctx, ctx.memberId, input.body)),

  deleteAccount: sessionProcedure
    .input(z.object({ shouldEraseRoomMessages: z.boolean() }))
    .mutation(({ ctx, input }) => deleteAccount(ctx, ctx.memberId, input)),
});
