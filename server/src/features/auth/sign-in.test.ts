import { createRequestHeaders } from '@book-lovers/core/protocol-version';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  getIncorrectCode,
  readSignInCode,
  requestSignInCode,
  signInByEmail,
} from '../../../../test/support/sign-in-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../test/support/test-server';

const server = await startSharedServer();
const { auth } = server.publicApi;

let testCount = 0;
let email;
beforeEach(() => {
  testCount += 1;
  email = `reader${testCount}@books.example`;
});

function verifyConcurrently(code, requestCount) {
  return Promise.allSettled(
    Array.from({ length: requestCount }, () =>
      auth.verifyCode.mutate({ email, code }),
    ),
  );
}

/** Requests a code, fails `failureCount` attempts and returns the code. */
async function failAttempts(failureCount) {
  const code = await requestSignInCode(server, email);
  await verifyConcurrently(getIncorrectCode(code), failureCount);
  return code;
}

/** Makes 20 failures, and returns a code that has an attempt left. */
async function reachDailyFailureLimit() {
  let code;
  for (let index = 0; index < 5; index++) {
    code = await failAttempts(4);
  }
  return code;
}

describe('accounts', () => {
  test('the first sign-in creates a member with no name', async () => {
    const { member } = await signInByEmail(server, 'ada@books.example');

    expect(member).toMatchObject({
      email: 'ada@books.example',
      displayName: null,
      digest: { isEnabled: false, frequency: 'weekly' },
      isAdmin: false,
    });
  });

  test('an address in another case signs in to the same account', async () => {
    const first = await signInByEmail(server, 'bea@books.example');
    await auth.requestCode.mutate({ email: ' Bea@Books.Example ' });

    const second = await auth.verifyCode.mutate({
      email: 'BEA@books.example',
      code: readSignInCode(server, 'bea@books.example'),
    });

    expect(second.member.id).toBe(first.member.id);
  });

  test('known and unknown addresses get the same response', async () => {
    const member = await server.createMember();
    const requestCode = (address) =>
      server.app
        .inject()
        .post('/trpc/auth.requestCode')
        .headers(createRequestHeaders(null))
        .body({ email: address });

    const knownResponse = await requestCode(member.email);
    const unknownResponse = await requestCode(email);

    expect(knownResponse.statusCode).toBe(200);
    expect(unknownResponse.body).toBe(knownResponse.body);
  });

  test.each([
    'ada',
    'a@books.example,b@books.example',
    'a@b.org\nBcc: c@d.org',
  ])('the address %j is refused', async (address) => {
    await expect(auth.requestCode.mutate({ email: address })).rejects.toThrow(
      'Enter an e-mail address, like ada@example.org.',
    );
  });
});

describe('codes', () => {
  test('an incorrect code gets a retry message', async () => {
    const code = getIncorrectCode(await requestSignInCode(server, email));

    await expect(auth.verifyCode.mutate({ email, code })).rejects.toThrow(
      "That code isn't right. Check the latest mail and try again.",
    );
  });

  test('a code is valid after 9 minutes', async () => {
    const code = await requestSignInCode(server, email);
    server.clock.advanceTime(9 * millisecondsInMinute);

    const { member } = await auth.verifyCode.mutate({ email, code });

    expect(member.email).toBe(email);
  });

  test('a code expires after 10 minutes', async () => {
    const code = await requestSignInCode(server, email);
    server.clock.advanceTime(10 * millisecondsInMinute);

    await expect(auth.verifyCode.mutate({ email, code })).rejects.toThrow(
      'That code has expired. Send a new code and try again.',
    );
  });

  test('a code verified concurrently creates one session', async () => {
    const code = await requestSignInCode(server, email);

    const results = await verifyConcurrently(code, 3);

    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
      'rejected',
    ]);
  });

  test('a resend invalidates the earlier code', async () => {
    const code = await requestSignInCode(server, email);
    await requestSignInCode(server, email);

    await expect(auth.verifyCode.mutate({ email, code })).rejects.toThrow(
      "That code isn't right.",
    );
  });

  test("another address's code is refused", async () => {
    await requestSignInCode(server, email);
    const code = await requestSignInCode(server, 'other@books.example');

    await expect(auth.verifyCode.mutate({ email, code })).rejects.toThrow(
      "That code isn't right.",
    );
  });

  test('a mail failure is reported to the visitor', async () => {
    const { publicApi } = await startIsolatedServer({
      mailer: { sendMail: () => Promise.reject(new Error('Refused')) },
    });

    await expect(publicApi.auth.requestCode.mutate({ email })).rejects.toThrow(
      "We couldn't send the code. Our mail isn't working right now, so please try again in a few minutes.",
    );
  });
});

describe('limits', () => {
  test('the fifth attempt at a code can succeed', async () => {
    const code = await failAttempts(4);

    const { member } = await auth.verifyCode.mutate({ email, code });

    expect(member.email).toBe(email);
  });

  test('five failures invalidate a code', async () => {
    const code = await failAttempts(5);

    await expect(auth.verifyCode.mutate({ email, code })).rejects.toThrow(
      'There were too many wrong tries for that code.',
    );
  });

  test('of 30 concurrent guesses, five are compared', async () => {
    const code = await requestSignInCode(server, email);

    const results = await verifyConcurrently(getIncorrectCode(code), 30);

    const comparedResults = results.filter(({ reason }) =>
      reason.message.startsWith("That code isn't right."),
    );
    expect(comparedResults).toHaveLength(5);
  });

  test('after 20 failures across resends, a correct code is refused', async () => {
    const code = await reachDailyFailureLimit();

    await expect(auth.verifyCode.mutate({ email, code })).rejects.toThrow(
      'Too many wrong codes for this address. Please try again tomorrow.',
    );
  });

  test('the failure limit resets after a day', async () => {
    await reachDailyFailureLimit();
    server.clock.advanceTime(millisecondsInDay);

    const { member } = await signInByEmail(server, email);

    expect(member.email).toBe(email);
  });

  test('an address gets at most 10 mails an hour', async () => {
    const requestCodes = () =>
      Promise.allSettled(
        Array.from({ length: 12 }, () => auth.requestCode.mutate({ email })),
      );

    await requestCodes();
    server.clock.advanceTime(millisecondsInHour);
    await requestCodes();

    const mails = server.mailer.sentMails.filter(({ to }) => to === email);
    expect(mails).toHaveLength(20);
  });

  test('an IPv6 network requests at most 100 mails an hour', async () => {
    const { app, mailer } = await startIsolatedServer();

    for (let index = 1; index <= 101; index++) {
      await app.inject({
        method: 'POST',
        url: '/trpc/auth.requestCode',
        headers: createRequestHeaders(null),
        remoteAddress: `2001:db8::${index}`,
        body: { email: `visitor${index}@books.example` },
      });
    }

    expect(mailer.sentMails).toHaveLength(100);
  });
});
