import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startDigestFixture } from '../../test/support/digest-fixture';
import { requestSignInCode } from '../../test/support/sign-in-helpers';
import { createWorker } from './create-worker';
import { runAdminCommand } from './features/members/admin-commands';
import { createLogger } from './platform/logger';

const { server, smtp, createSubscriber, createReader, listNews } =
  await startDigestFixture();

async function startWorker() {
  const logRecords = [];
  const logger = createLogger('info', {
    write: (line) => logRecords.push(JSON.parse(line)),
  });
  const app = await createWorker({ ...server.context, logger });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const listCompletedJobs = () =>
    logRecords
      .filter(({ msg }) => msg === 'Job completed')
      .map(({ job }) => job)
      .sort();
  return {
    close: () => app.close(),
    listCompletedJobs,
    waitForJob: (name) => expect.poll(listCompletedJobs).toContain(name),
    requestDigestRun: (token) =>
      fetch(`${url}/admin/digests`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}` },
      }),
  };
}

async function countRows(table) {
  const { database } = server.context;
  return (await database.selectFrom(table).selectAll().execute()).length;
}

describe('jobs', () => {
  test('two workers send each digest once', async () => {
    const subscribers = await Promise.all(
      Array.from({ length: 20 }, () => createSubscriber(['Emma'])),
    );
    await createReader('Ada', ['Emma']);

    for (const worker of await Promise.all([startWorker(), startWorker()])) {
      await worker.waitForJob('send-digests');
    }

    const mailCounts = subscribers.map(
      ({ email }) => smtp.listMails(email).length,
    );
    expect(mailCounts).toEqual(Array(20).fill(1));
  });

  test('closing waits for the mail in progress', async () => {
    const subscriber = await createSubscriber(['Emma']);
    await createReader('Ada', ['Emma']);
    smtp.pauseTransfers();
    const worker = await startWorker();
    await expect.poll(smtp.countPausedTransfers).toBe(1);

    const closing = worker.close();
    smtp.resumeTransfers();
    await closing;

    expect(listNews(subscriber)).toEqual([['Ada shelved “Emma”.']]);
  });

  test('every job completes once at start', async () => {
    const worker = await startWorker();

    await worker.close();

    expect(worker.listCompletedJobs()).toEqual([
      'maintain-books',
      'prune-activity',
      'prune-auth',
      'prune-reports',
      'prune-wheel',
      'refresh-books',
      'send-address-notices',
      'send-digests',
      'send-report-mails',
    ]);
  });

  test('only expired codes, sessions and counters are pruned', async () => {
    await server.createMember();
    await requestSignInCode(server, 'expired@books.example');
    server.clock.advanceTime(366 * millisecondsInDay);
    await server.createMember();
    await requestSignInCode(server, 'current@books.example');

    await (await startWorker()).waitForJob('prune-auth');

    expect(await countRows('session')).toBe(1);
    expect(await countRows('sign_in_code')).toBe(1);
    // One each for the current address, the client's IP address, and the two together.
    expect(await countRows('rate_limit_counter')).toBe(3);
  });
});

describe('admin endpoint', () => {
  test('an admin sends the due digests', async () => {
    const worker = await startWorker();
    await worker.waitForJob('send-digests');
    await createSubscriber(['Emma']);
    const admin = await createReader('Ada', ['Emma']);
    await runAdminCommand(server.context, ['grant', admin.email]);

    const response = await worker.requestDigestRun(admin.token);

    expect(await response.json()).toEqual({ sentCount: 1, failedCount: 0 });
  });

  test('a member without the admin role gets a 403', async () => {
    const worker = await startWorker();
    const member = await server.createMember();

    expect((await worker.requestDigestRun(member.token)).status).toBe(403);
  });

  test('an invalid token gets a 401', async () => {
    const worker = await startWorker();

    expect((await worker.requestDigestRun('invalid')).status).toBe(401);
  });
});
