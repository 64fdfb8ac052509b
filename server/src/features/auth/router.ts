import { inviteSchema } from '@book-lovers/core/members/invite-code';
import {
  codeRequestSchema,
  codeVerificationSchema,
} from '@book-lovers/core/members/sign-in';
import { createRouter, publicProcedure } from '../../platform/http/trpc';
import { checkInvite } from './invites';
import { sessionProcedure } from './procedures';
import { deleteSession } from './sessions';
import { requestSignInCode, verifySignInCode } from './sign-in';

export const authRouter = createRouter({
  getPublicConfig: publicProcedure.query(({ ctx }) => ({
    contactEmail: ctx.config.contactEmail,
    isInviteRequired: ctx.config.signUpMode === 'invite',
  })),

  checkInvite: publicProcedure
    .input(inviteSchema)
    .query(({ ctx, input }) => checkInvite(ctx, input.inviteCode)),

  requestCode: publicProcedure
    .input(codeRequestSchema)
    .mutation(({ ctx, input }) => requestSignInCode(ctx, input.email)),

  verifyCode: publicProcedure
    .input(codeVerificationSchema)
    .mutation(({ ctx, input }) => verifySignInCode(ctx, input)),

  endSession: sessionProcedure.mutation(({ ctx }) =>
    deleteSession(ctx, ctx.sessionId),
  ),
});
