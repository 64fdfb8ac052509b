import { expect, test, vi } from 'vitest';
import { createHttpClient } from '../../../../dev/member-client';
import {
  fetchInviteCode,
  getIncorrectCode,
  readSignInCode,
  requestSignInCode,
  signInByEmail,
} from '../../../../test/support/sign-in-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../test/support/test-server';

const server = await startSharedServer({
  config: { trustedProxies: ['127.0.0.1'] },
});

/** A visitor whose requests the proxy on loopback forwards from one network. */
function createVisitor(networkIndex, email) {
  const { auth } = createHttpClient(server.url, undefined, {
    'x-forwarded-for': `192.0.2.${networkIndex}`,
  });
  const verifyCode = (code) => auth.verifyCode.mutate({ email, code });
  async function requestCode() {
    await auth.requestCode.mutate({ email });
    return readSignInCode(server, email);
  }
  async function failTwentyAttempts() {
    for (let round = 0; round < 4; round++) {
      const code = getIncorrectCode(await requestCode());
      await Promise.allSettled(
        Array.from({ length: 5 }, () => verifyCode(code)),
      );
    }
  }
  return { requestCode, verifyCode, failTwentyAttempts };
}

function failNextMail(details = {}) {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(
    Object.assign(new Error('SMTP failed'), details),
  );
}

test("wrong codes from one network do not block another network's sign-in", async () => {
  await createVisitor(1, 'ada@books.example').failTwentyAttempts();
  const owner = createVisitor(2, 'ada@books.example');

  const { member } = await owner.verifyCode(await owner.requestCode());

  expect(member.email).toBe('ada@books.example');
});

test("requests from one network do not use up another network's mails", async () => {
  const stranger = createVisitor(3, 'bea@books.example');
  await Promise.allSettled(Array.from({ length: 60 }, stranger.requestCode));

  expect(await createVisitor(4, 'bea@books.example').requestCode()).toMatch(
    /^\d{8}$/,
  );
});

test("a request from another network does not cancel the owner's code", async () => {
  const owner = createVisitor(5, 'cy@books.example');
  const code = await owner.requestCode();
  await createVisitor(6, 'cy@books.example').requestCode();

  expect((await owner.verifyCode(code)).member.email).toBe('cy@books.example');
});

test('a code works after the phone has changed networks', async () => {
  const code = await createVisitor(7, 'dee@books.example').requestCode();

  const { member } = await createVisitor(8, 'dee@books.example').verifyCode(
    code,
  );

  expect(member.email).toBe('dee@books.example');
});

test('200 wrong codes from ten networks lock the address', async () => {
  for (let networkIndex = 10; networkIndex < 20; networkIndex++) {
    await createVisitor(networkIndex, 'eve@books.example').failTwentyAttempts();
  }

  await expect(
    createVisitor(20, 'eve@books.example').requestCode(),
  ).rejects.toThrow('Too many wrong codes for this address.');
});

test('mails that were not sent do not count against the address', async () => {
  for (let index = 0; index < 12; index++) {
    failNextMail();
    await expect(
      requestSignInCode(server, 'fay@books.example'),
    ).rejects.toThrow("Our mail isn't working right now");
  }

  const { member } = await signInByEmail(server, 'fay@books.example');

  expect(member.email).toBe('fay@books.example');
});

test('a failed resend keeps the code that arrived', async () => {
  const visitor = createVisitor(21, 'gus@books.example');
  const code = await visitor.requestCode();
  failNextMail();
  await expect(visitor.requestCode()).rejects.toThrow("We couldn't send");

  expect((await visitor.verifyCode(code)).member.email).toBe(
    'gus@books.example',
  );
});

test.each([
  [550, '550 5.1.1 No such user', 'Check the address and try again.'],
  [550, '550 5.7.1 Relaying denied', "Our mail isn't working right now"],
  [451, '451 Try later', "Our mail isn't working right now"],
])(
  'the SMTP reply %d "%s" is explained as "%s"',
  async (responseCode, response, expected) => {
    failNextMail({ command: 'RCPT TO', responseCode, response });

    await expect(
      requestSignInCode(server, 'hal@books.example'),
    ).rejects.toThrow(expected);
  },
);

test('refusals for a missing invite do not use up a correct code', async () => {
  const inviteServer = await startIsolatedServer({
    config: { signUpMode: 'invite' },
  });
  const email = 'ivy@books.example';
  const code = await requestSignInCode(inviteServer, email);
  const { verifyCode } = inviteServer.publicApi.auth;
  for (let index = 0; index < 6; index++) {
    await expect(verifyCode.mutate({ email, code })).rejects.toThrow(
      'you need a current invite',
    );
  }
  const inviteCode = await fetchInviteCode(await inviteServer.createMember());

  const { member } = await verifyCode.mutate({ email, code, inviteCode });

  expect(member.email).toBe(email);
});
