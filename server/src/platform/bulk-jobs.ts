import { TRPCError } from '@trpc/server';
import { CallLimiter } from './call-limiter';
import type { ServerContext } from './context';
import type { Database } from './database/database';
import {
  LOW_PRIORITY_PLUGIN,
  yieldToInteractiveCalls,
} from './interactive-priority';

const MAX_WAITING_JOB_COUNT = 24;
/** Every queued import holds its request body in this process's memory. */
const MAX_QUEUED_BYTE_COUNT = 48 * 1024 * 1024;
/** The app has abandoned its request by then. */
const MAX_WAIT_MS = 60_000;

const memberLimiter = new CallLimiter({
  // A retry may overlap the attempt whose reply it did not wait for.
  maxConcurrentCount: 2,
  // More than an export, which fetches one page at a time, reaches over a network.
  maxCountPerMinute: 3000,
  message:
    'Your earlier import or export is still running. Please try again when it has finished.',
});

let queuedByteCount = 0;

function createBusyError(): TRPCError {
  return new TRPCError({
    code: 'TOO_MANY_REQUESTS',
    message:
      'Many members are importing or exporting right now. Please try again in a minute.',
  });
}

interface BulkJob<Result> {
  memberId: string;
  inputByteCount: number;
  run: (database: Database) => Promise<Result>;
}

async function enqueueJob<Result>(
  { bulkQueue, bulkDatabase }: ServerContext,
  { inputByteCount, run }: BulkJob<Result>,
): Promise<Result> {
  if (
    bulkQueue.size >= MAX_WAITING_JOB_COUNT ||
    queuedByteCount + inputByteCount > MAX_QUEUED_BYTE_COUNT
  ) {
    throw createBusyError();
  }

  const enqueuedAtMs = performance.now();
  async function startJob(): Promise<Result> {
    if (performance.now() - enqueuedAtMs > MAX_WAIT_MS) {
      throw createBusyError();
    }
    await yieldToInteractiveCalls();
    return run(bulkDatabase.withPlugin(LOW_PRIORITY_PLUGIN));
  }

  queuedByteCount += inputByteCount;
  try {
    // The queue has no timeout. The option removes `void` from the result's type.
    return await bulkQueue.add(startJob, { throwOnTimeout: true });
  } finally {
    queuedByteCount -= inputByteCount;
  }
}

/** Runs an import or an export in its turn, outside the interactive connections. */
export function runBulkJob<Result>(
  context: ServerContext,
  job: BulkJob<Result>,
): Promise<Result> {
  return memberLimiter.runCall(job.memberId, context.clock.now(), () =>
    enqueueJob(context, job),
  );
}
