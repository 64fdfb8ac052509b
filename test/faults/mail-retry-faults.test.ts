import { expect, test } from 'vitest';
import { sendDueDigests } from '../../server/src/features/digests/send-due-digests';
import { createAdmin } from '../support/people-helpers';
import { addBook } from '../support/wheel-helpers';
import { startCluster } from './support/cluster';

const POLL_OPTIONS = { timeout: 30_000 };

async function createDueSubscriber({ createMember }) {
  const subscriber = await createMember();
  await addBook(subscriber, 'Emma');
  await subscriber.api.digests.updatePreferences.mutate({
    isEnabled: true,
    frequency: 'daily',
  });
  await addBook(await createMember(), 'Emma');
  return subscriber;
}

test('a report mail that the server could not send is sent once by two workers', async () => {
  const cluster = await startCluster();
  const { context, smtp, startWorker } = cluster;
  const admin = await createAdmin(cluster);
  const reporter = await cluster.createMember();
  smtp.refusedAddresses.add(admin.email);
  await reporter.api.moderation.createReport.mutate({
    target: { kind: 'member', memberId: admin.id },
    reason: 'spam',
    details: '',
  });
  const listDueMails = () =>
    context.database
      .selectFrom('report_mail')
      .select('attempt_count')
      .where('next_attempt_at', '<=', new Date())
      .execute();
  await expect.poll(listDueMails, POLL_OPTIONS).toEqual([{ attempt_count: 1 }]);

  smtp.refusedAddresses.clear();
  const workers = await Promise.all([startWorker(), startWorker()]);
  await expect
    .poll(() => smtp.listMails(admin.email), POLL_OPTIONS)
    .not.toEqual([]);
  await Promise.all(workers.map((worker) => worker.sendSignal('SIGTERM')));

  expect(smtp.listMails(admin.email)).toHaveLength(1);
});

test('an account is deleted while its digest hangs in SMTP', async () => {
  const cluster = await startCluster();
  const { smtp } = cluster;
  const subscriber = await createDueSubscriber(cluster);
  smtp.pauseTransfers();
  const worker = await cluster.startWorker();
  await expect.poll(smtp.countPausedTransfers, POLL_OPTIONS).toBe(1);

  await subscriber.api.members.deleteAccount.mutate({
    shouldEraseRoomMessages: false,
  });

  expect(worker.logMessages).not.toContain('Digest delivery failed');
});

test("a digest refused with 550 is tried twice in a day's 96 runs", async () => {
  const cluster = await startCluster();
  const subscriber = await createDueSubscriber(cluster);
  cluster.smtp.refusedAddresses.add(subscriber.email);

  let attemptCount = 0;
  for (let runIndex = 0; runIndex < 96; runIndex++) {
    attemptCount += (await sendDueDigests(cluster.context)).failedCount;
  }

  expect(attemptCount).toBe(2);
});
