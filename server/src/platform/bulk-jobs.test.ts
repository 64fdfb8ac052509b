import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startSharedServer } from '../../../test/support/test-server';
import { runBulkJob } from './bulk-jobs';

const { context, createMember } = await startSharedServer();

/** Starts one job for each id. Each holds a transaction until the test ends. */
function startBlockedJobs(memberIds, inputByteCount = 0) {
  const startedIds = [];
  let releaseJobs;
  const release = new Promise((resolve) => (releaseJobs = resolve));
  const jobs = memberIds.map((memberId) =>
    runBulkJob(context, {
      memberId,
      inputByteCount,
      run: (database) =>
        database.transaction().execute(() => {
          startedIds.push(memberId);
          return release;
        }),
    }),
  );
  onTestFinished(async () => {
    releaseJobs();
    await Promise.all(jobs);
  });
  return startedIds;
}

function runEmptyJob(memberId) {
  return runBulkJob(context, {
    memberId,
    inputByteCount: 1,
    run: async () => {},
  });
}

function createIds(count) {
  return Array.from({ length: count }, () => crypto.randomUUID());
}

test('of twenty jobs two run, and other requests are served', async () => {
  const member = await createMember('Ada');
  const startedIds = startBlockedJobs(createIds(20));
  await expect.poll(() => startedIds).toHaveLength(2);

  const { displayName } = await member.api.members.getCurrentMember.query();

  expect(displayName).toBe('Ada');
  expect(startedIds).toHaveLength(2);
});

test("a member's third job at once is refused", async () => {
  startBlockedJobs(['ada', 'ada']);

  await expect(runEmptyJob('ada')).rejects.toThrow(
    'Your earlier import or export is still running.',
  );
});

test.each([
  [26, 0],
  [6, 8 * 1024 * 1024],
])('%d jobs of %d bytes fill the queue', async (jobCount, byteCount) => {
  startBlockedJobs(createIds(jobCount), byteCount);

  await expect(runEmptyJob('ada')).rejects.toThrow(
    'Many members are importing or exporting right now.',
  );
});

test.each([
  ['database', { lock: '4s', statement: '15s', idle: '10s' }],
  ['bulkDatabase', { lock: '30s', statement: '1min', idle: '20s' }],
])('PostgreSQL applies the timeouts of %s', async (poolName, expected) => {
  const { rows } = await sql`
    select current_setting('lock_timeout') as lock,
      current_setting('statement_timeout') as statement,
      current_setting('idle_in_transaction_session_timeout') as idle
  `.execute(context[poolName]);

  expect(rows).toEqual([expected]);
});
