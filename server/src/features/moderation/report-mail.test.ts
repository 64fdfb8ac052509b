import { millisecondsInDay } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';
import { createAdmin } from '../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../test/support/test-server';
import { sendDueReportMails } from './report-mail';

/** Creates a report whose first mail fails. */
async function createUnsentReport() {
  const sendMail = vi.fn().mockRejectedValue(new Error('Connection refused'));
  const server = await startIsolatedServer({ mailer: { sendMail } });
  const admin = await createAdmin(server);
  const ada = await server.createMember();
  await ada.api.moderation.createReport.mutate({
    target: { kind: 'member', memberId: admin.id },
    reason: 'spam',
    details: '',
  });

  async function runTwoWorkersDaily(dayCount: number) {
    for (let day = 0; day < dayCount; day++) {
      server.clock.advanceTime(millisecondsInDay);
      await Promise.all([
        sendDueReportMails(server.context),
        sendDueReportMails(server.context),
      ]);
    }
  }
  return { admin, sendMail, runTwoWorkersDaily };
}

test('a failed report mail is sent once after SMTP recovers', async () => {
  const { sendMail, runTwoWorkersDaily } = await createUnsentReport();
  sendMail.mockResolvedValue(undefined);

  await runTwoWorkersDaily(3);

  expect(sendMail).toHaveResolvedTimes(1);
});

test('a report mail is attempted ten times at most', async () => {
  const { sendMail, runTwoWorkersDaily } = await createUnsentReport();

  await runTwoWorkersDaily(15);

  expect(sendMail).toHaveBeenCalledTimes(10);
});

test("a resolved report's mail is not retried", async () => {
  const { admin, sendMail, runTwoWorkersDaily } = await createUnsentReport();
  await admin.api.moderation.setReportResolved.mutate({
    reportId: 1,
    isResolved: true,
  });

  await runTwoWorkersDaily(1);

  expect(sendMail).toHaveBeenCalledTimes(1);
});
