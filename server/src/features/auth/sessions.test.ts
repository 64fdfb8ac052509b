import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { createHttpClient } from '../../../../dev/member-client';
import { signInByEmail } from '../../../../test/support/sign-in-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { suspendMember } from '../moderation/suspensions';
import { createSession } from './sessions';

const server = await startSharedServer();

function fetchCurrentMember(token) {
  return createHttpClient(server.url, token).members.getCurrentMember.query();
}

test('sign-out invalidates the token at once', async () => {
  const member = await server.createMember();

  await member.api.auth.endSession.mutate();

  await expect(fetchCurrentMember(member.token)).rejects.toThrow(
    'Please sign in.',
  );
});

test("sign-out keeps the member's other sessions", async () => {
  const member = await server.createMember();
  const { token } = await signInByEmail(server, member.email);

  await member.api.auth.endSession.mutate();

  expect((await fetchCurrentMember(token)).id).toBe(member.id);
});

test('a token signed with another secret is refused', async () => {
  const member = await server.createMember();
  const config = { ...server.context.config, secret: 'x'.repeat(32) };

  const token = await createSession({ ...server.context, config }, member.id);

  await expect(fetchCurrentMember(token)).rejects.toThrow('Please sign in.');
});

test('a session expires after 365 days', async () => {
  const { token } = await server.createMember();

  server.clock.advanceTime(365 * millisecondsInDay);

  await expect(fetchCurrentMember(token)).rejects.toThrow('Please sign in.');
});

test('a session that has been used also expires', async () => {
  const { token } = await server.createMember();
  await fetchCurrentMember(token);

  server.clock.advanceTime(365 * millisecondsInDay);

  await expect(fetchCurrentMember(token)).rejects.toThrow('Please sign in.');
});

test("a deleted account's token is refused with isAccountDeleted", async () => {
  const member = await server.createMember();
  const { token } = await signInByEmail(server, member.email);

  await member.api.members.deleteAccount.mutate({
    shouldEraseRoomMessages: false,
  });

  await expect(fetchCurrentMember(token)).rejects.toMatchObject({
    data: { httpStatus: 401, isAccountDeleted: true },
  });
});

test('a member row that a restore lacks is not reported as a deletion', async () => {
  const member = await server.createMember();

  await server.context.database
    .deleteFrom('member')
    .where('id', '=', member.id)
    .execute();

  await expect(fetchCurrentMember(member.token)).rejects.toMatchObject({
    data: { httpStatus: 401, isAccountDeleted: false },
  });
});

test('a suspended member is told whom to contact at sign-in', async () => {
  const member = await server.createMember();

  await suspendMember(server.context, member.id);

  await expect(signInByEmail(server, member.email)).rejects.toThrow(
    'This account is suspended. You can write to hello@books.example.',
  );
});

test('a member with no name cannot use member procedures', async () => {
  const { token } = await signInByEmail(server, 'unnamed@books.example');
  const api = createHttpClient(server.url, token);

  await expect(
    api.members.sendFeedback.mutate({ body: 'Hello' }),
  ).rejects.toThrow('Choose a name first.');
});

test("a suspended member's token is refused with isAccountSuspended", async () => {
  const member = await server.createMember();

  await suspendMember(server.context, member.id);

  await expect(fetchCurrentMember(member.token)).rejects.toMatchObject({
    data: {
      httpStatus: 401,
      isAccountSuspended: true,
      isAccountDeleted: false,
    },
  });
});

test("signing out other devices ends only the member's other sessions", async () => {
  const member = await server.createMember();
  const otherDevice = await signInByEmail(server, member.email);
  const stranger = await server.createMember();

  await member.api.auth.endOtherSessions.mutate();

  const results = await Promise.allSettled(
    [member, otherDevice, stranger].map(({ token }) =>
      fetchCurrentMember(token),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});
