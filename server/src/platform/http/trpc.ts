import {
  isSupportedProtocolVersion,
  UPDATE_REQUIRED_MESSAGE,
} from '@book-lovers/core/protocol-version';
import { describeIssue } from '@book-lovers/core/text/describe-issue';
import { initTRPC, TRPCError } from '@trpc/server';
import { z, ZodError } from 'zod';
import type { ServerContext } from '../context';
import { BUSY_MESSAGE } from '../database/connection-quota';
import { isLockConflict, isMissingMemberViolation } from '../database/database';

z.config({ customError: describeIssue });

export interface RequestContext extends ServerContext {
  /** The bearer token as sent, not yet verified. */
  token: string | null;
  /** The client's IPv4 address, or the /64 network of its IPv6 address. */
  clientIp: string;
  protocolVersion: number | undefined;
  bodyByteCount: number;
}

/** A 401 after which the client erases what it stores for the member. */
export class AccountDeletedError extends TRPCError {
  constructor() {
    super({ code: 'UNAUTHORIZED', message: 'This account is deleted.' });
  }
}

/** A 401 after which the client explains the suspension. */
export class AccountSuspendedError extends TRPCError {
  constructor() {
    super({ code: 'UNAUTHORIZED', message: 'This account is suspended.' });
  }
}

/** Not a 401, so every version of the app keeps its session and its queue. */
class UpdateRequiredError extends TRPCError {
  constructor() {
    super({ code: 'PRECONDITION_FAILED', message: UPDATE_REQUIRED_MESSAGE });
  }
}

export function assertSupportedProtocol({
  protocolVersion,
}: RequestContext): void {
  if (!isSupportedProtocolVersion(protocolVersion)) {
    throw new UpdateRequiredError();
  }
}

function getPublicMessage(error: TRPCError): string {
  if (isLockConflict(error.cause)) {
    return BUSY_MESSAGE;
  }
  if (error.code === 'INTERNAL_SERVER_ERROR') {
    return 'Something went wrong on our side. Please try again.';
  }
  if (error.cause instanceof ZodError) {
    return error.cause.issues[0]?.message ?? error.message;
  }
  return error.message;
}

const trpc = initTRPC.context<RequestContext>().create({
  // Otherwise tRPC includes stack traces in its responses.
  isDev: false,
  errorFormatter: ({ shape, error }) => ({
    ...shape,
    message: getPublicMessage(error),
    data: {
      ...shape.data,
      isAccountDeleted: error instanceof AccountDeletedError,
      isAccountSuspended: error instanceof AccountSuspendedError,
      isUpdateRequired: error instanceof UpdateRequiredError,
    },
  }),
});

export const createRouter = trpc.router;

/** Checks nothing. Routers use `publicProcedure` or one that needs a session. */
export const baseProcedure = trpc.procedure.use(async ({ next }) => {
  const result = await next();
  if (!result.ok && isMissingMemberViolation(result.error.cause)) {
    throw new TRPCError({
      code: 'NOT_FOUND',
      message: 'That member is no longer here.',
    });
  }
  return result;
});

export const publicProcedure = baseProcedure.use(({ ctx, path, next }) => {
  assertSupportedProtocol(ctx);
  const database = ctx.connectionQuota.getDatabase(ctx.clientIp, path);
  return next({ ctx: { database } });
});
