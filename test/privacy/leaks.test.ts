import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMemberClient } from '../../dev/member-client';
import { sendDueDigests } from '../../server/src/features/digests/send-due-digests';
import { createLogger } from '../../server/src/platform/logger';
import { requestSignInCode } from '../support/sign-in-helpers';
import {
  createCorrespondent,
  sendMessage,
  toRoomChannel,
  toConversationChannel,
} from '../support/chat-helpers';
import { openSocket } from '../support/chat-socket';
import { startIsolatedServer } from '../support/test-server';
import { addBook } from '../support/wheel-helpers';
import { createExampleInputs } from './support/example-inputs';
import { postBody } from './support/procedures';

const MARKER_PATTERN = /qzx(address|note|book|message)/gi;
/** Matches every marker as a search prefix, without being one. */
const MARKER_PREFIX = 'Qzx';

/** Creates an owner with a marker in each private field, and a friend whom they message. */
async function plantMarkers(server) {
  const owner = await createMemberClient(server.context, server.url, {
    displayName: 'Owner',
    email: 'qzxaddress@books.example',
  });
  const friend = await createCorrespondent(server);
  const sharedBook = await addBook(owner, 'Winter Orchard', 'shelf', {
    note: 'qzxnote',
    isInFive: true,
  });
  await addBook(owner, 'Salt Road', 'reading');
  const privateBook = await addBook(owner, 'Qzxbook', 'shelf', {
    isPrivate: true,
  });
  const message = await sendMessage(
    owner,
    toConversationChannel(friend),
    'qzxmessage',
  );
  return { owner, friend, sharedBook, privateBook, message };
}

async function callEveryProcedure(server, caller, ids) {
  const replies = [];
  for (const [name, input] of Object.entries(
    createExampleInputs(ids, MARKER_PREFIX),
  )) {
    replies.push(
      await postBody(server.url, name, caller.token, JSON.stringify(input)),
    );
  }
  return replies.map(({ text }) => text).join('\n');
}

function findMarkers(text) {
  return [...new Set(text.toLowerCase().match(MARKER_PATTERN))].sort();
}

test("the owner's own replies hold every marker", async () => {
  const server = await startIsolatedServer();
  const { owner, friend, sharedBook } = await plantMarkers(server);

  const replies = await callEveryProcedure(server, owner, {
    ...sharedBook,
    memberId: friend.id,
    messageId: randomUUID(),
  });

  expect(findMarkers(replies)).toEqual([
    'qzxaddress',
    'qzxbook',
    'qzxmessage',
    'qzxnote',
  ]);
});

test.each(['sharedBook', 'privateBook'])(
  'no reply to a third member who names the %s holds a marker',
  async (bookName) => {
    const server = await startIsolatedServer();
    const planted = await plantMarkers(server);
    const ids = {
      ...planted[bookName],
      memberId: planted.owner.id,
      messageId: planted.message.id,
    };

    const replies = await callEveryProcedure(
      server,
      await createCorrespondent(server),
      ids,
    );

    expect(replies).toContain('"displayName":"Owner"');
    expect(findMarkers(replies)).toEqual([]);
  },
);

test("no frame on a third member's socket holds a marker", async () => {
  const server = await startIsolatedServer();
  const socket = await openSocket(
    server.url,
    await createCorrespondent(server),
  );
  const { owner, friend, sharedBook, privateBook } = await plantMarkers(server);
  const sharedRoom = toRoomChannel(sharedBook.bookId);
  const privateRoom = toRoomChannel(privateBook.bookId);
  for (const channel of [
    toConversationChannel(owner),
    toConversationChannel(friend),
    privateRoom,
    sharedRoom,
  ]) {
    await socket.subscribe(channel);
  }

  await sendMessage(owner, toConversationChannel(friend), 'qzxmessage');
  await sendMessage(owner, privateRoom, 'qzxbook');
  await sendMessage(owner, sharedRoom, 'Hello, room');
  await socket.waitForBody('Hello, room');

  expect(findMarkers(JSON.stringify(socket.frames))).toEqual([]);
});

test("a third member's digest holds no marker", async () => {
  const server = await startIsolatedServer();
  const subscriber = await createCorrespondent(server);
  await addBook(subscriber, 'Qzxbook');
  await subscriber.api.digests.updatePreferences.mutate({
    isEnabled: true,
    frequency: 'daily',
  });
  await plantMarkers(server);

  await sendDueDigests(server.context);

  const mails = JSON.stringify(server.mailer.sentMails);
  expect(mails).toContain('Owner shelved “Winter Orchard”.');
  expect(findMarkers(mails)).toEqual([]);
});

test('the log holds no code, token, address, search or message text', async () => {
  let log = '';
  const logger = createLogger('debug', { write: (line) => (log += line) });
  const server = await startIsolatedServer({ logger });
  const { owner, friend, sharedBook, message } = await plantMarkers(server);
  const code = await requestSignInCode(server, owner.email);
  await server.publicApi.auth.verifyCode.mutate({ email: owner.email, code });
  await fetch(`${server.url}/unsubscribe/${MARKER_PREFIX}`);

  await callEveryProcedure(server, owner, {
    ...sharedBook,
    memberId: friend.id,
    messageId: message.id,
  });

  expect(log).toContain('"procedure":"catalogue.searchBooks"');
  expect(log).not.toMatch(
    new RegExp(`qzx|127\\.0\\.0\\.1|\\b${code}\\b|${owner.token}`, 'i'),
  );
});
