import { millisecondsInHour } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';
import { createMemberClient } from '../../../../dev/member-client';
import {
  getIncorrectCode,
  readSignInCode,
  signInByEmail,
} from '../../../../test/support/sign-in-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { runAdminCommand } from './admin-commands';
import { sendEmailChangeNotices } from './email-change-notices';

const NOTICE_SUBJECT = 'Your Book Lovers Social address has changed';

const server = await startSharedServer();

/** Creates a member who has been mailed a code for `email`. */
async function startChange(email = `${crypto.randomUUID()}@books.example`) {
  const member = await server.createMember();
  await member.api.members.requestEmailChange.mutate({ email });
  const code = readSignInCode(server, email);
  const confirmChange = (overrides) =>
    member.api.members.confirmEmailChange.mutate({ email, code, ...overrides });
  return { member, email, code, confirmChange };
}

function listSubjects(email) {
  return server.mailer.sentMails
    .filter(({ to }) => to === email)
    .map(({ subject }) => subject);
}

test('the new address opens the account, and the old one does not', async () => {
  const { member, email, confirmChange } = await startChange();

  await confirmChange();

  expect((await signInByEmail(server, email)).member.id).toBe(member.id);
  expect((await signInByEmail(server, member.email)).member.id).not.toBe(
    member.id,
  );
});

test('a retry after a lost reply succeeds, and the old address is told once', async () => {
  const { member, email, confirmChange } = await startChange();
  await confirmChange();

  expect((await confirmChange()).email).toBe(email);
  expect(listSubjects(member.email)).toEqual([NOTICE_SUBJECT]);
});

test('a notice that SMTP failed to take is sent once by a later run', async () => {
  const { member, confirmChange } = await startChange();
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(
    new Error('Timeout'),
  );
  await confirmChange();

  for (let run = 0; run < 2; run++) {
    server.clock.advanceTime(millisecondsInHour);
    await sendEmailChangeNotices(server.context);
  }

  expect(listSubjects(member.email)).toEqual([NOTICE_SUBJECT]);
});

test('a wrong code changes nothing', async () => {
  const { member, code, confirmChange } = await startChange();

  await expect(confirmChange({ code: getIncorrectCode(code) })).rejects.toThrow(
    "That code isn't right.",
  );

  expect((await member.api.members.getCurrentMember.query()).email).toBe(
    member.email,
  );
});

test('the code confirms no other address', async () => {
  const { confirmChange } = await startChange();

  await expect(confirmChange({ email: 'other@books.example' })).rejects.toThrow(
    'That code no longer works.',
  );
});

test('the code works for no other member', async () => {
  const { email, code } = await startChange();
  const { api } = await server.createMember();

  await expect(
    api.members.confirmEmailChange.mutate({ email, code }),
  ).rejects.toThrow('That code no longer works.');
});

test('the code is not a sign-in code', async () => {
  const { email, code } = await startChange();

  await expect(
    server.publicApi.auth.verifyCode.mutate({ email, code }),
  ).rejects.toThrow('That code no longer works.');
});

test('only someone with the code learns that an address has an account', async () => {
  const { confirmChange } = await startChange(
    (await server.createMember()).email,
  );

  await expect(confirmChange()).rejects.toThrow(
    'That address has its own account.',
  );
});

test("the member's current address is refused", async () => {
  const { api, email } = await server.createMember();

  await expect(
    api.members.requestEmailChange.mutate({ email }),
  ).rejects.toThrow("That's already your address.");
});

test('a review account cannot change its address', async () => {
  const email = 'reviewer@books.example';
  await runAdminCommand(server.context, ['reviewer-code', email]);
  const { api } = await createMemberClient(server.context, server.url, {
    email,
    displayName: 'Reviewer',
  });

  await expect(
    api.members.requestEmailChange.mutate({ email: 'other@books.example' }),
  ).rejects.toThrow('A review account keeps its address.');
});

test("a new address does not inherit the old one's digest failures", async () => {
  const { member, confirmChange } = await startChange();
  const { database } = server.context;
  await member.api.digests.updatePreferences.mutate({
    isEnabled: true,
    frequency: 'daily',
  });
  await database
    .updateTable('digest_recipient')
    .set({ failure_count: 4, next_attempt_at: new Date('2999-01-01') })
    .execute();

  await confirmChange();

  expect(
    await database
      .selectFrom('digest_recipient')
      .select(['failure_count', 'next_attempt_at'])
      .execute(),
  ).toEqual([{ failure_count: 0, next_attempt_at: null }]);
});
