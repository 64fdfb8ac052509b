import { setTimeout as sleep } from 'node:timers/promises';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { pruneActivityEvents } from './features/activity/prune';
import { pruneAuthRows } from './features/auth/prune';
import {
  maintainSharedBooks,
  refreshStaleBooks,
} from './features/books/maintain-books';
import { registerDigestAdminRoute } from './features/digests/admin-route';
import { sendDueDigests } from './features/digests/send-due-digests';
import { sendEmailChangeNotices } from './features/members/email-change-notices';
import { pruneResolvedReports } from './features/moderation/prune';
import { sendDueReportMails } from './features/moderation/report-mail';
import { pruneSyncRecords } from './features/wheel/prune-sync-records';
import type { ServerContext } from './platform/context';
import { createHttpServer } from './platform/http/http-server';

const MAIL_INTERVAL_MS = 15 * millisecondsInMinute;
const REPORT_INTERVAL_MS = 5 * millisecondsInMinute;
const PRUNE_INTERVAL_MS = millisecondsInHour;

/** Any number of workers may run the same job at the same time. */
interface ScheduledJob {
  name: string;
  intervalMs: number;
  /** The result is logged. */
  run: (context: ServerContext, signal: AbortSignal) => Promise<unknown>;
}

const JOBS: ScheduledJob[] = [
  {
    name: 'send-digests',
    intervalMs: MAIL_INTERVAL_MS,
    run: (context, signal) => sendDueDigests(context, { signal }),
  },
  {
    name: 'send-address-notices',
    intervalMs: MAIL_INTERVAL_MS,
    run: (context, signal) => sendEmailChangeNotices(context, { signal }),
  },
  {
    name: 'maintain-books',
    intervalMs: PRUNE_INTERVAL_MS,
    run: ({ database }) => maintainSharedBooks(database),
  },
  {
    name: 'send-report-mails',
    intervalMs: REPORT_INTERVAL_MS,
    run: sendDueReportMails,
  },
  {
    name: 'prune-activity',
    intervalMs: PRUNE_INTERVAL_MS,
    run: pruneActivityEvents,
  },
  {
    name: 'refresh-books',
    intervalMs: millisecondsInMinute,
    run: ({ database }) => refreshStaleBooks(database),
  },
  { name: 'prune-auth', intervalMs: PRUNE_INTERVAL_MS, run: pruneAuthRows },
  {
    name: 'prune-reports',
    intervalMs: PRUNE_INTERVAL_MS,
    run: pruneResolvedReports,
  },
  {
    name: 'prune-wheel',
    intervalMs: PRUNE_INTERVAL_MS,
    run: ({ database, clock }) => pruneSyncRecords(database, clock.now()),
  },
];

/** Runs `job` now, and again `intervalMs` after each run, until `signal` aborts. */
async function repeatJob(
  context: ServerContext,
  { name, intervalMs, run }: ScheduledJob,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      const result = await run(context, signal);
      context.logger.info({ job: name, result }, 'Job completed');
    } catch (err) {
      context.logger.error({ job: name, err }, 'Job failed');
    }
    // The timer rejects only on abort, which ends the loop.
    await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Builds the worker. Its jobs run from when it is ready until it is closed. */
export async function createWorker(
  context: ServerContext,
): Promise<FastifyInstance> {
  const app = await createHttpServer(context);
  const shutdown = new AbortController();
  let jobLoops: Promise<void>[] = [];

  registerDigestAdminRoute(app, context, shutdown.signal);
  app.addHook('onReady', (done) => {
    const jobContext = { ...context, database: context.bulkDatabase };
    jobLoops = JOBS.map((job) => repeatJob(jobContext, job, shutdown.signal));
    done();
  });
  app.addHook('preClose', (done) => {
    shutdown.abort();
    done();
  });
  app.addHook('onClose', async () => {
    await Promise.all(jobLoops);
  });
  return app;
}
