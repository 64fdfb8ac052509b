import { TRPCError } from '@trpc/server';
import { runBulkJob } from '../../platform/bulk-jobs';
import { CallLimiter, type CallLimit } from '../../platform/call-limiter';
import {
  AccountDeletedError,
  AccountSuspendedError,
  assertSupportedProtocol,
  baseProcedure,
} from '../../platform/http/trpc';
import {
  findSession,
  isTokenOfDeletedAccount,
  isTokenOfSuspendedAccount,
} from './sessions';

export function createUnauthorizedError(): TRPCError {
  return new TRPCError({ code: 'UNAUTHORIZED', message: 'Please sign in.' });
}

/** Admits an outdated app, which must still be able to sign out or be wiped. */
export const anyVersionProcedure = baseProcedure.use(
  async ({ ctx, path, next }) => {
    const session = await findSession(ctx, ctx.token);
    if (session) {
      const database = ctx.connectionQuota.getDatabase(session.memberId, path);
      return next({ ctx: { ...session, database } });
    }
    if (await isTokenOfDeletedAccount(ctx, ctx.token)) {
      throw new AccountDeletedError();
    }
    assertSupportedProtocol(ctx);
    throw (await isTokenOfSuspendedAccount(ctx, ctx.token))
      ? new AccountSuspendedError()
      : createUnauthorizedError();
  },
);

/** Requires a session, and admits a member who has no display name yet. */
export const sessionProcedure = anyVersionProcedure.use(({ ctx, next }) => {
  assertSupportedProtocol(ctx);
  return next();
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

/** Parses its input and runs in the bulk queue, with `ctx.database` its pool. */
export const bulkProcedure = memberProcedure.use(({ ctx, next }) =>
  runBulkJob(ctx, {
    memberId: ctx.memberId,
    inputByteCount: ctx.bodyByteCount,
    run: (database) => next({ ctx: { database } }),
  }),
);

/** A `memberProcedure` that refuses a member's calls beyond `limit`. */
export function createLimitedProcedure(
  limit: CallLimit,
): typeof memberProcedure {
  const limiter = new CallLimiter(limit);
  return memberProcedure.use(({ ctx, next }) =>
    limiter.runCall(ctx.memberId, ctx.clock.now(), () => next()),
  );
}
