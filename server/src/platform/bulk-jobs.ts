import { TRPCError } from '@trpc/server';
import { CallLimiter } from './call-limiter';
import type { ServerContext } from './context';
import type { Database } from './database/database';

/** Each waiting import holds its request body in memory. */
const MAX_WAITING_JOB_COUNT = 24;
/** The app has abandoned its request by then. */
const MAX_WAIT_MS = 60_000;

const memberLimiter = new CallLimiter({
  // A retry may overlap the attempt whose reply it did not wait for.
  maxConcurrentCount: 2,
  maxCountPerMinute: 300,
  message:
    'Your earlier import or export is still running. Please try again when it has finished.',
});

function createBusyError(): TRPCError {
  return new TRPCError({
    code: 'TOO_MANY_REQUESTS',
    message:
      'Many members are importing or exporting right now. Please try again in a minute.',
  });
}

/** Runs an import or an export in its turn, outside the interactive connections. */
export function runBulkJob<Result>(
  { bulkQueue, bulkDatabase, clock }: ServerContext,
  memberId: string,
  job: (database: Database) => Promise<Result>,
): Promise<Result> {
  return memberLimiter.runCall(memberId, clock.now(), () => {
    if (bulkQueue.size >= MAX_WAITING_JOB_COUNT) {
      throw createBusyError();
    }
    const enqueuedAtMs = performance.now();
    return bulkQueue.add(
      () => {
        if (performance.now() - enqueuedAtMs > MAX_WAIT_MS) {
          throw createBusyError();
        }
        return job(bulkDatabase);
      },
      // There is no timeout. The option removes `void` from the result's type.
      { throwOnTimeout: true },
    );
  });
}
