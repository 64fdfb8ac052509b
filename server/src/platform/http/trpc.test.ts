import { expect, test } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';

const server = await startSharedServer();

async function callProcedure(name, { token }, version) {
  const response = await server.app.inject({
    method: 'POST',
    url: `/trpc/${name}`,
    headers: {
      authorization: `Bearer ${token}`,
      ...(version !== undefined && { 'x-protocol-version': version }),
    },
    body: {},
  });
  return { status: response.statusCode, ...response.json() };
}

test.each([undefined, '', '1', '2.5', 'two'])(
  'the protocol version %j is told to update, and is not signed out',
  async (version) => {
    const response = await callProcedure(
      'wheel.syncChanges',
      await server.createMember(),
      version,
    );

    expect(response).toMatchObject({
      status: 412,
      error: {
        message: 'Update the app to carry on. Your unsent changes are kept.',
        data: { code: 'PRECONDITION_FAILED', isUpdateRequired: true },
      },
    });
  },
);

test('an outdated app is told to update before it can sign in', async () => {
  expect((await callProcedure('auth.requestCode', {})).status).toBe(412);
});

test('an outdated app that calls a removed procedure is told to update', async () => {
  const { error } = await callProcedure(
    'chat.listThreads',
    await server.createMember(),
  );

  expect(error.message).toContain('Update the app');
});

test('a newer app is served', async () => {
  const member = await server.createMember();

  expect(
    (await callProcedure('members.getCurrentMember', member, '3')).status,
  ).toBe(200);
});

test('an outdated app can still sign out', async () => {
  const member = await server.createMember();

  await callProcedure('auth.endSession', member);

  await expect(member.api.members.getCurrentMember.query()).rejects.toThrow(
    'Please sign in.',
  );
});

test('an outdated app is still told to erase a deleted account', async () => {
  const member = await server.createMember();
  await member.api.members.deleteAccount.mutate({
    shouldEraseRoomMessages: false,
  });

  const { error } = await callProcedure('wheel.syncChanges', member);

  expect(error.data).toMatchObject({ httpStatus: 401, isAccountDeleted: true });
});

test("an input without a message of its own is not refused in zod's words", async () => {
  const { api } = await server.createMember();

  await expect(
    api.members.updatePrivacy.mutate({ showsRatings: 'yes' }),
  ).rejects.toThrow(
    "Something in that isn't right. Please check it and try again.",
  );
});
