import { initTRPC, TRPCError } from '@trpc/server';
import { ZodError } from 'zod';
import type { ServerContext } from '../context';

export interface RequestContext extends ServerContext {
  /** The bearer token as sent, not yet verified. */
  token: string | null;
  clientIp: string;
}

/** A 401 after which the client erases what it stores for the member. */
export class AccountDeletedError extends TRPCError {
  constructor() {
    super({ code: 'UNAUTHORIZED', message: 'This account is deleted.' });
  }
}

function getPublicMessage(error: TRPCError): string {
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
    },
  }),
});

export const createRouter = trpc.router;
export const publicProcedure = trpc.procedure;
