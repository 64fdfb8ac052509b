import { describe, expect, test } from 'vitest';
import {
  fetchInviteCode,
  readInviterId,
  requestSignInCode,
  signInByEmail,
} from '../../../../test/support/sign-in-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { suspendMember } from '../moderation/suspensions';

const openServer = await startSharedServer();
const inviteOnlyServer = await startSharedServer({
  config: { signUpMode: 'invite' },
});

const UNKNOWN_CODE = 'ABCD2345';
const INVITE_REQUIRED = 'To join, you need a current invite from a member.';

describe('with open sign-up', () => {
  const server = openServer;

  function checkInvite(inviteCode) {
    return server.publicApi.auth.checkInvite.query({ inviteCode });
  }

  test('signing up with an invite records the inviter', async () => {
    const inviter = await server.createMember();

    await signInByEmail(
      server,
      'ada@books.example',
      await fetchInviteCode(inviter),
    );

    expect(await readInviterId(server, 'ada@books.example')).toBe(inviter.id);
  });

  test('an unknown invite does not prevent sign-up', async () => {
    await signInByEmail(server, 'bea@books.example', UNKNOWN_CODE);

    expect(await readInviterId(server, 'bea@books.example')).toBeNull();
  });

  test('checking an invite reveals only that it is valid', async () => {
    const inviteCode = await fetchInviteCode(await server.createMember());

    expect(await checkInvite(inviteCode)).toEqual({ isValid: true });
  });

  test('a reset replaces the code', async () => {
    const inviter = await server.createMember();
    const oldCode = await fetchInviteCode(inviter);

    const { inviteCode } = await inviter.api.members.resetInviteCode.mutate();

    expect(await checkInvite(oldCode)).toEqual({ isValid: false });
    expect(await checkInvite(inviteCode)).toEqual({ isValid: true });
  });

  test("a suspended member's invite is invalid", async () => {
    const inviter = await server.createMember();
    const inviteCode = await fetchInviteCode(inviter);

    await suspendMember(server.context, inviter.id);

    expect(await checkInvite(inviteCode)).toEqual({ isValid: false });
  });
});

describe('with SIGN_UP=invite', () => {
  const server = inviteOnlyServer;

  test.each([undefined, UNKNOWN_CODE])(
    'sign-up with the invite %s is refused',
    async (inviteCode) => {
      await expect(
        signInByEmail(server, 'ada@books.example', inviteCode),
      ).rejects.toThrow(INVITE_REQUIRED);
    },
  );

  test('the same sign-in code works once an invite is added', async () => {
    const inviteCode = await fetchInviteCode(await server.createMember());
    const { verifyCode } = server.publicApi.auth;
    const email = 'bea@books.example';
    const code = await requestSignInCode(server, email);
    await expect(verifyCode.mutate({ email, code })).rejects.toThrow(
      INVITE_REQUIRED,
    );

    const { member } = await verifyCode.mutate({ email, code, inviteCode });

    expect(member.email).toBe('bea@books.example');
  });

  test('an existing member needs no invite', async () => {
    const { id, email } = await server.createMember();

    expect((await signInByEmail(server, email)).member.id).toBe(id);
  });
});
