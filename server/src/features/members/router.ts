import { feedbackSchema } from '@book-lovers/core/members/feedback';
import { inviteSchema } from '@book-lovers/core/members/invite-code';
import {
  privacyChangesSchema,
  profileChangesSchema,
} from '@book-lovers/core/members/profile';
import {
  codeConfirmationSchema,
  codeRequestSchema,
} from '@book-lovers/core/members/sign-in';
import { TRPCError } from '@trpc/server';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { getCurrentMember } from '../auth/current-member';
import { resetInviteCode } from '../auth/invites';
import { memberProcedure, sessionProcedure } from '../auth/procedures';
import { acceptInvite } from './accept-invite';
import { confirmEmailChange, requestEmailChange } from './change-email';
import { deleteAccount } from './delete-account';
import { saveFeedback } from './feedback';
import { acceptTerms, updatePrivacy, updateProfile } from './profile';

export const membersRouter = createRouter({
  getCurrentMember: sessionProcedure.query(({ ctx }) =>
    getCurrentMember(ctx, ctx.memberId),
  ),

  acceptTerms: sessionProcedure.mutation(async ({ ctx }) => {
    await acceptTerms(ctx, ctx.memberId);
    return getCurrentMember(ctx, ctx.memberId);
  }),

  updateProfile: sessionProcedure
    .input(profileChangesSchema)
    .mutation(async ({ ctx, input }) => {
      if (!(await getCurrentMember(ctx, ctx.memberId)).hasAcceptedTerms) {
        throw new TRPCError({
          code: 'PRECONDITION_FAILED',
          message: 'Please agree to the terms first.',
        });
      }
      await updateProfile(ctx, ctx.memberId, input);
      return getCurrentMember(ctx, ctx.memberId);
    }),

  updatePrivacy: memberProcedure
    .input(privacyChangesSchema)
    .mutation(async ({ ctx, input }) => {
      await updatePrivacy(ctx, ctx.memberId, input);
      return getCurrentMember(ctx, ctx.memberId);
    }),

  requestEmailChange: memberProcedure
    .input(codeRequestSchema)
    .mutation(({ ctx, input }) =>
      requestEmailChange(ctx, ctx.memberId, input.email),
    ),

  confirmEmailChange: memberProcedure
    .input(codeConfirmationSchema)
    .mutation(async ({ ctx, input }) => {
      await confirmEmailChange(ctx, ctx.memberId, input);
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
    .mutation(({ ctx, input }) => saveFeedback(ctx, ctx.memberId, input)),

  deleteAccount: sessionProcedure
    .input(
      z.object({
        shouldEraseRoomMessages: z.boolean(),
        mayLeaveNoAdmin: z.boolean().optional(),
      }),
    )
    .mutation(({ ctx, input }) => deleteAccount(ctx, ctx.memberId, input)),
});
