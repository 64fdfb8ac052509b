import { subscribe } from 'node:diagnostics_channel';
import { subYears } from 'date-fns/subYears';
import { afterAll, expect, test } from 'vitest';
import { createWorker } from '../../server/src/create-worker';
import { createSession } from '../../server/src/features/auth/sessions';
import { signInByEmail } from '../support/sign-in-helpers';
import { openRawSocket } from '../support/chat-socket';
import { createAdmin } from '../support/people-helpers';
import { startSharedServer } from '../support/test-server';
import { postBody, PROCEDURE_NAMES } from './support/procedures';

const registeredRoutes = new Set();
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') {
      registeredRoutes.add(`${method} ${url}`);
    }
  });
});

const server = await startSharedServer();
const worker = await createWorker(server.context);
afterAll(() => worker.close());

const PUBLIC_PROCEDURES = [
  'auth.checkInvite',
  'auth.getPublicConfig',
  'auth.requestCode',
  'auth.revokeSession',
  'auth.verifyCode',
];

/** Each takes a signed-in member and returns a token that must be refused. */
const INVALID_TOKEN_FACTORIES = Object.entries({
  missing: () => null,
  forged({ token }) {
    const [header, payload] = token.split('.');
    return `${header}.${payload}.${'A'.repeat(43)}`;
  },
  expired({ id }) {
    const clock = { now: () => subYears(new Date(), 2) };
    return createSession({ ...server.context, clock }, id);
  },
  async 'signed-out'({ api, token }) {
    await api.auth.endSession.mutate();
    return token;
  },
  async suspended({ id, token }) {
    const admin = await createAdmin(server);
    await admin.api.moderation.suspendMember.mutate({ memberId: id });
    return token;
  },
  async deleted({ api, token }) {
    await api.members.deleteAccount.mutate({ shouldEraseRoomMessages: false });
    return token;
  },
});

async function getStatusesByProcedure(token) {
  const statuses = new Map();
  // endSession invalidates the token, so it runs last.
  const names = PROCEDURE_NAMES.filter((name) => name !== 'auth.endSession');
  for (const name of [...names, 'auth.endSession']) {
    statuses.set(name, (await postBody(server.url, name, token, '{}')).status);
  }
  return statuses;
}

async function getWorkerStatus(token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return (
    await worker.inject({ method: 'POST', url: '/admin/digests', headers })
  ).statusCode;
}

test('every route is either known to be public or covered below', () => {
  const publicRoutes = [
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /child-safety',
    'GET /delete-account',
    'GET /privacy',
    'GET /terms',
    'GET /covers/:coverId',
    'GET /health',
    'GET /unsubscribe/:token',
    'OPTIONS *',
    'POST /unsubscribe/:token',
  ];
  const guardedRoutes = [
    'GET /socket',
    'POST /admin/digests',
    'POST /trpc/:procedure',
    'POST /trpc/imports.importBooks',
  ];

  expect(registeredRoutes).toEqual(
    new Set([...publicRoutes, ...guardedRoutes]),
  );
});

test.each(INVALID_TOKEN_FACTORIES)(
  'only the public procedures accept a token that is %s',
  async (_kind, createToken) => {
    const statuses = await getStatusesByProcedure(
      await createToken(await server.createMember()),
    );

    expect(
      PROCEDURE_NAMES.filter((name) => statuses.get(name) !== 401),
    ).toEqual(PUBLIC_PROCEDURES);
  },
);

test.each(INVALID_TOKEN_FACTORIES)(
  'the socket refuses a token that is %s',
  async (_kind, createToken) => {
    const token = await createToken(await server.createMember());
    const socket = await openRawSocket(server.url);

    socket.sendFrame({ type: 'authenticate', token: token ?? '' });

    expect(await socket.closeCode).toBe(4401);
  },
);

test.each(INVALID_TOKEN_FACTORIES)(
  "the worker's endpoint refuses a token that is %s",
  async (_kind, createToken) => {
    const token = await createToken(await server.createMember());

    expect(await getWorkerStatus(token)).toBe(401);
  },
);

test("the worker's endpoint refuses a member who is not an admin", async () => {
  const { token } = await server.createMember();

  expect(await getWorkerStatus(token)).toBe(403);
});

test('the admin procedures refuse a member', async () => {
  const statuses = await getStatusesByProcedure(
    (await server.createMember()).token,
  );

  expect(PROCEDURE_NAMES.filter((name) => statuses.get(name) === 403)).toEqual([
    'books.dismissDuplicatePair',
    'books.listBookSummaries',
    'books.listDuplicatePairs',
    'moderation.detachIsbn',
    'moderation.listFeedback',
    'moderation.listReportedMemberMessages',
    'moderation.listReports',
    'moderation.listSuspendedMembers',
    'moderation.mergeBooks',
    'moderation.removeReportedMessage',
    'moderation.restoreMember',
    'moderation.setReportResolved',
    'moderation.setReportedTextHidden',
    'moderation.suspendMember',
  ]);
});

test('a member without a name can only choose one, sign out or delete', async () => {
  const { token } = await signInByEmail(server, 'unnamed@books.example');

  const statuses = await getStatusesByProcedure(token);

  const admittedNames = PROCEDURE_NAMES.filter(
    (name) => statuses.get(name) !== 403 && !PUBLIC_PROCEDURES.includes(name),
  );
  expect(admittedNames).toEqual([
    'auth.endSession',
    'members.acceptTerms',
    'members.deleteAccount',
    'members.getCurrentMember',
    'members.updateProfile',
  ]);
});
