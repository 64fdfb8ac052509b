import { TRPCError } from '@trpc/server';
import { AccountDeletedError, publicProcedure } from '../../platform/http/trpc';
import { findSession, isTokenOfDeletedAccount } from './sessions';

export function createUnauthorizedError(): TRPCError {
  return new TRPCError({ code: 'UNAUTHORIZED', message: 'Please sign in.' });
}

/** Requires a session, and admits a member who has no display name yet. */
export const sessionProcedure = publicProcedure.use(async ({ ctx, next }) => {
  const session = await findSession(ctx, ctx.token);
  if (session) {
    return next({ ctx: session });
  }
  if (await isTokenOfDeletedAccount(ctx, ctx.token)) {
    throw new AccountDeletedError();
  }
  throw createUnauthorizedError();
});

/** The default for every procedure. Provides `ctx.memberId`. */
export const memberProcedure = sessionProcedure.use(({ ctx, next }) => {
  if (ctx.displayName === null) {
    throw new TRPCError({ code: 'FORBIDDEN', message: 'Choose a name first.' });
  }
  return next({ ctx: { displayName: ctx.displayName } });
});

export const adminProcedure = memberProcedure.use(({ ctx, next }) => {
  if (!ctx.isAdmin) {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message: 'Only admins can do that.',
    });
  }
  return next();
});
