import { idSchema } from '@book-lovers/core/id-schema';
import { inviteSchema } from '@book-lovers/core/members/invite-code';
import {
  codeRequestSchema,
  codeVerificationSchema,
} from '@book-lovers/core/members/sign-in';
import { z } from 'zod';
import { createRouter, publicProcedure } from '../../platform/http/trpc';
import { checkInvite } from './invites';
import { anyVersionProcedure, memberProcedure } from './procedures';
import { deleteMemberSessions, deleteSession } from './sessions';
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

  endSession: anyVersionProcedure.mutation(({ ctx }) =>
    deleteSession(ctx, ctx.sessionId),
  ),

  /** For a device that signed out offline. It kept the random id, not the token. */
  revokeSession: publicProcedure
    .input(z.object({ sessionId: idSchema }))
    .mutation(({ ctx, input }) => deleteSession(ctx, input.sessionId)),

  endOtherSessions: memberProcedure.mutation(({ ctx }) =>
    deleteMemberSessions(ctx, ctx.memberId, { keptSessionId: ctx.sessionId }),
  ),
});
