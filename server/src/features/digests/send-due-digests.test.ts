import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { startDigestFixture } from '../../../../test/support/digest-fixture';
import { addBook, fetchWheel } from '../../../../test/support/wheel-helpers';

const { server, smtp, sendDigests, createSubscriber, createReader, listNews } =
  await startDigestFixture();

describe('schedule', () => {
  test('a daily and a weekly reader each get every event once', async () => {
    const daily = await createSubscriber(['Emma'], 'daily');
    const weekly = await createSubscriber(['Emma'], 'weekly');

    for (const name of ['Ada', 'Bea', 'Cy']) {
      await createReader(name, ['Emma']);
      await sendDigests();
      server.clock.advanceTime(millisecondsInDay);
    }
    for (let day = 3; day <= 15; day++) {
      await sendDigests();
      server.clock.advanceTime(millisecondsInDay);
    }

    expect(listNews(daily)).toEqual([
      ['Ada shelved “Emma”.'],
      ['Bea shelved “Emma”.'],
      ['Cy shelved “Emma”.'],
    ]);
    expect(listNews(weekly)).toEqual([
      ['Ada shelved “Emma”.'],
      ['Cy shelved “Emma”.', 'Bea shelved “Emma”.'],
    ]);
  });

  test.each([
    ['daily', 23],
    ['weekly', 167],
  ])(
    'a %s reader gets no second mail after %i hours',
    async (frequency, hours) => {
      await createSubscriber(['Emma'], frequency);
      await createReader('Ada', ['Emma']);
      await sendDigests();
      await createReader('Bea', ['Emma']);
      server.clock.advanceTime(hours * millisecondsInHour);

      expect(await sendDigests()).toEqual({ sentCount: 0, failedCount: 0 });
    },
  );

  test('ignoreSchedule sends each event at once, and only once', async () => {
    const subscriber = await createSubscriber(['Emma']);

    for (const name of ['Ada', 'Bea', 'Cy']) {
      await createReader(name, ['Emma']);
      await sendDigests({ ignoreSchedule: true });
    }

    expect(listNews(subscriber)).toEqual([
      ['Ada shelved “Emma”.'],
      ['Bea shelved “Emma”.'],
      ['Cy shelved “Emma”.'],
    ]);
  });

  test('an event that commits after a later one is still delivered', async () => {
    const subscriber = await createSubscriber(['Emma']);
    server.clock.advanceTime(millisecondsInHour);
    await createReader('Ada', ['Emma']);
    await sendDigests();

    server.clock.advanceTime(-millisecondsInMinute);
    await createReader('Bea', ['Emma']);
    server.clock.advanceTime(8 * millisecondsInDay);
    await sendDigests();

    expect(listNews(subscriber)[1]).toEqual(['Bea shelved “Emma”.']);
  });
});

describe('refusals', () => {
  test('a refused mail goes out on the next run', async () => {
    const subscriber = await createSubscriber(['Emma']);
    await createReader('Ada', ['Emma']);
    smtp.refusedAddresses.add(subscriber.email);
    expect(await sendDigests()).toEqual({ sentCount: 0, failedCount: 1 });

    smtp.refusedAddresses.clear();
    await sendDigests();

    expect(listNews(subscriber)).toEqual([['Ada shelved “Emma”.']]);
  });

  test('an address that keeps answering 550 is tried five times and unsubscribed', async () => {
    const subscriber = await createSubscriber(['Emma']);
    await createReader('Ada', ['Emma']);
    smtp.refusedAddresses.add(subscriber.email);

    let attemptCount = 0;
    for (let day = 0; day < 40; day++) {
      attemptCount += (await sendDigests()).failedCount;
      server.clock.advanceTime(millisecondsInDay);
    }

    const { digest } = await subscriber.api.members.getCurrentMember.query();
    expect(attemptCount).toBe(5);
    expect(digest.isEnabled).toBe(false);
  });

  test('one refusal does not stop the other mails', async () => {
    const refusedSubscriber = await createSubscriber(['Emma']);
    smtp.refusedAddresses.add(refusedSubscriber.email);
    for (let index = 0; index < 15; index++) {
      await createSubscriber(['Emma']);
    }
    await createReader('Ada', ['Emma']);

    expect(await sendDigests()).toEqual({ sentCount: 15, failedCount: 1 });
  });
});

describe('concurrency', () => {
  async function startPausedRun() {
    const subscriber = await createSubscriber(['Emma']);
    await createReader('Ada', ['Emma']);
    smtp.pauseTransfers();
    const run = sendDigests();
    await expect.poll(smtp.countPausedTransfers).toBe(1);
    return {
      subscriber,
      finishRun() {
        smtp.resumeTransfers();
        return run;
      },
    };
  }

  test('a run skips a recipient whom another run is mailing', async () => {
    const { subscriber, finishRun } = await startPausedRun();

    await sendDigests();
    await finishRun();

    expect(listNews(subscriber)).toEqual([['Ada shelved “Emma”.']]);
  });

  test('a slow SMTP server does not block deleting the account', async () => {
    const { subscriber, finishRun } = await startPausedRun();

    await subscriber.api.members.deleteAccount.mutate({
      shouldEraseRoomMessages: false,
    });

    expect(await finishRun()).toEqual({ sentCount: 1, failedCount: 0 });
  });

  test("a slow SMTP server does not block the recipient's wheel", async () => {
    const { subscriber, finishRun } = await startPausedRun();

    await addBook(subscriber, 'Dune', 'pile');

    expect((await fetchWheel(subscriber)).pile).toHaveLength(1);
    expect(await finishRun()).toEqual({ sentCount: 1, failedCount: 0 });
  });
});
