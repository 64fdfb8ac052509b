import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { createHttpClient } from '../../../../dev/member-client';
import { createAdmin } from '../../../../test/support/people-helpers';
import { getIncorrectCode } from '../../../../test/support/sign-in-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { runAdminCommand } from '../members/admin-commands';

const server = await startSharedServer({ config: { signUpMode: 'invite' } });
const { auth } = server.publicApi;

async function issueCode(email = `${crypto.randomUUID()}@books.example`) {
  const line = await runAdminCommand(server.context, ['reviewer-code', email]);
  return { email, code: /code (\d{8}) /.exec(line)[1] };
}

async function signIn(credentials) {
  await auth.requestCode.mutate({ email: credentials.email });
  const { token } = await auth.verifyCode.mutate(credentials);
  return createHttpClient(server.url, token).members;
}

test("a reviewer's code signs in repeatedly, with no invite and no mail", async () => {
  const credentials = await issueCode();
  await signIn(credentials);

  const members = await signIn(credentials);

  expect(await members.getCurrentMember.query()).toMatchObject({
    email: credentials.email,
    isAdmin: false,
  });
  expect(server.mailer.sentMails.map(({ to }) => to)).not.toContain(
    credentials.email,
  );
});

test('the code still works after the reviewer has deleted the account', async () => {
  const credentials = await issueCode();
  await (
    await signIn(credentials)
  ).deleteAccount.mutate({ shouldEraseRoomMessages: false });

  const { member } = await auth.verifyCode.mutate(credentials);

  expect(member.email).toBe(credentials.email);
});

test('the code opens no other address', async () => {
  const { code } = await issueCode();
  const { email } = await server.createMember();

  await expect(signIn({ email, code })).rejects.toThrow(
    "That code isn't right.",
  );
});

test('guesses at the code are limited like any others', async () => {
  const { email, code } = await issueCode();

  const results = await Promise.allSettled(
    Array.from({ length: 30 }, () =>
      auth.verifyCode.mutate({ email, code: getIncorrectCode(code) }),
    ),
  );

  expect(
    results.filter(({ reason }) => reason.message.includes("isn't right")),
  ).toHaveLength(20);
});

test.each([
  ['30 days', () => server.clock.advanceTime(30.1 * millisecondsInDay)],
  [
    'revocation',
    (email) => runAdminCommand(server.context, ['revoke-reviewer-code', email]),
  ],
  ['a new code', issueCode],
])('the code and its sessions end after %s', async (_event, endCode) => {
  const credentials = await issueCode();
  const members = await signIn(credentials);

  await endCode(credentials.email);

  await expect(members.getCurrentMember.query()).rejects.toThrow(
    'Please sign in.',
  );
  await expect(signIn(credentials)).rejects.toThrow("That code isn't right.");
});

test("an admin gets no reviewer's code", async () => {
  const { email } = await createAdmin(server);

  await expect(issueCode(email)).rejects.toThrow('is an admin.');
});

test('a reviewer cannot be made an admin', async () => {
  const { email } = await issueCode();

  await expect(
    runAdminCommand(server.context, ['grant', email]),
  ).rejects.toThrow("has a reviewer's code.");
});
