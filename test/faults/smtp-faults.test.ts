import { expect, test } from 'vitest';
import { runAdminCommand } from '../../server/src/features/members/admin-commands';
import { addBook } from '../support/wheel-helpers';
import { startCluster } from './support/cluster';
import { runWorkload } from './support/workload';

const SEND_FAILURE_MESSAGE = "We couldn't send the code.";

/** Creates an admin for whom one digest is due. */
async function createSubscriber({ context, createMember }) {
  const subscriber = await createMember();
  await runAdminCommand(context, ['grant', subscriber.email]);
  await addBook(subscriber, 'Emma');
  await subscriber.api.digests.updatePreferences.mutate({
    isEnabled: true,
    frequency: 'daily',
  });
  await addBook(await createMember(), 'Emma');
  return subscriber;
}

async function requestDigestRun(worker, { token }) {
  const headers = { authorization: `Bearer ${token}` };
  await fetch(`${worker.url}/admin/digests`, { method: 'POST', headers });
}

test.each([
  ['550', 'refusedAddresses', 'Check the address and try again.'],
  ['451', 'deferredAddresses', "Our mail isn't working right now"],
])(
  'a %s is reported truly, and twelve of them lock nothing',
  async (_reply, listName, expected) => {
    const { createMember, smtp } = await startCluster();
    const { api, email } = await createMember();
    smtp[listName].add(email);
    for (let index = 0; index < 12; index++) {
      await expect(api.auth.requestCode.mutate({ email })).rejects.toThrow(
        `${SEND_FAILURE_MESSAGE} ${expected}`,
      );
    }

    smtp[listName].clear();
    await api.auth.requestCode.mutate({ email });

    expect(smtp.listMails(email)).toHaveLength(1);
  },
);

test('an account is deleted while its digest hangs in SMTP', async () => {
  const cluster = await startCluster();
  const { api } = await createSubscriber(cluster);
  cluster.smtp.pauseTransfers();
  const worker = await cluster.startWorker();
  await expect.poll(cluster.smtp.countPausedTransfers).toBe(1);

  await api.members.deleteAccount.mutate({
    shouldEraseRoomMessages: false,
    mayLeaveNoAdmin: true,
  });

  expect(worker.logMessages).not.toContain('Digest delivery failed');
});

test('hanging sign-in mails time out without holding up other requests', async () => {
  const cluster = await startCluster();
  const { api } = await cluster.createMember();
  cluster.smtp.pauseTransfers();
  // More requests than the server has database connections.
  const errorMessages = Array.from({ length: 20 }, (_, index) =>
    api.auth.requestCode
      .mutate({ email: `visitor${index}@books.example` })
      .catch((error) => error.message),
  );
  await expect.poll(cluster.smtp.countPausedTransfers).toBe(20);

  const workload = await runWorkload(cluster, () => undefined);

  await workload.expectEveryWriteOnceInOrder();
  for (const message of await Promise.all(errorMessages)) {
    expect(message).toContain(SEND_FAILURE_MESSAGE);
  }
});

test.each([
  ['refuses', (smtp, email) => smtp.refusedAddresses.add(email)],
  ['hangs on', (smtp) => smtp.pauseTransfers()],
])(
  'a digest that SMTP %s is sent once by the next run of two workers',
  async (_fault, injectFault) => {
    const cluster = await startCluster();
    const { smtp, startWorker } = cluster;
    const subscriber = await createSubscriber(cluster);
    injectFault(smtp, subscriber.email);
    const firstWorker = await startWorker();
    await expect
      .poll(() => firstWorker.logMessages, { timeout: 60_000 })
      .toContain('Digest delivery failed');

    smtp.refusedAddresses.clear();
    smtp.resumeTransfers();
    const workers = [firstWorker, await startWorker()];
    await Promise.all(
      workers.map((worker) => requestDigestRun(worker, subscriber)),
    );
    await Promise.all(workers.map((worker) => worker.sendSignal('SIGTERM')));

    expect(smtp.listMails(subscriber.email)).toHaveLength(1);
  },
);
