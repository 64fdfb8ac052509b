import { initTRPC, type TRPCError } from '@trpc/server';
import { ZodError } from 'zod';
import type { ServerContext } from '../context';

export interface RequestContext extends ServerContext {
  /** The bearer token as sent, not yet verified. */
  token: string | null;
  clientIp: string;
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
  }),
});

export const createRouter = trpc.router;
export const publicProcedure = trpc.procedure;
