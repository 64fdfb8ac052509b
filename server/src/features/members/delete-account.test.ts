import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createHttpClient } from '../../../../dev/member-client';
import {
  fetchInviteCode,
  requestSignInCode,
  signInByEmail,
} from '../../../../test/support/sign-in-helpers';
import {
  createRoom,
  createConversation,
  sendMessage,
  toRoomChannel,
} from '../../../../test/support/chat-helpers';
import { createImportRequest } from '../../../../test/support/imports-helpers';
import {
  blockMember,
  createAdmin,
} from '../../../../test/support/people-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../test/support/test-server';
import { addBook, removeEntry } from '../../../../test/support/wheel-helpers';
import { sendDueDigests } from '../digests/send-due-digests';

const server = await startSharedServer();
const { database } = server.context;

function deleteAccount({ api }, shouldEraseRoomMessages = false) {
  return api.members.deleteAccount.mutate({ shouldEraseRoomMessages });
}

/** Searches every column of every table. */
async function listTablesContaining(text) {
  const tables = await database.introspection.getTables();
  const tableNames = [];
  for (const { name } of tables.filter(({ isView }) => !isView)) {
    const { rows } = await sql`
      select from ${sql.table(name)} as record
      where strpos(record::text, ${text}) > 0
    `.execute(database);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames.sort();
}

async function createMemberWhoUsedEveryFeature() {
  const { ada, ben, toAda, toBen } = await createConversation(server);
  await signInByEmail(
    server,
    'invitee@books.example',
    await fetchInviteCode(ada),
  );
  await requestSignInCode(server, ada.email);
  await ada.api.members.sendFeedback.mutate({ body: 'More poetry.' });
  await ada.api.digests.updatePreferences.mutate({
    isEnabled: true,
    frequency: 'daily',
  });

  await ada.api.imports.importBooks.mutate(createImportRequest(['Dune']));
  await removeEntry(ada, (await addBook(ada, 'Kim')).entryId);
  await addBook(ada, 'Emma', 'shelf', { note: 'Twice.', isInFive: true });
  const { bookId } = await addBook(ben, 'Emma');
  await sendDueDigests(server.context);

  const room = toRoomChannel(bookId);
  const { sequence } = await sendMessage(ada, room, 'Hello, room');
  await ada.api.chat.markChannelRead.mutate({ channel: room, sequence });
  for (const [sender, recipient, thread] of [
    [ada, ben, toBen],
    [ben, ada, toAda],
  ]) {
    const message = await sendMessage(sender, thread, 'Hello');
    await recipient.api.moderation.createReport.mutate({
      target: { kind: 'message', messageId: message.id },
      reason: 'spam',
      details: '',
    });
  }
  await blockMember(ada, ben);
  await blockMember(await server.createMember(), ada);
  return ada;
}

test('after deletion, no table holds the id or the address', async () => {
  const member = await createMemberWhoUsedEveryFeature();
  expect(await listTablesContaining(member.id)).toEqual([
    'activity_event',
    'block',
    'conversation',
    'digest_recipient',
    'direct_message',
    'feedback',
    'five_slot',
    'follow',
    'import_job',
    'member',
    'removed_entry',
    'report',
    'room_message',
    'room_read_marker',
    'session',
    'shelf_event',
    'wheel_cursor',
    'wheel_entry',
    'wheel_receipt',
    'wheel_tombstone',
  ]);

  await deleteAccount(member);

  expect(await listTablesContaining(member.id)).toEqual([]);
  expect(await listTablesContaining(member.email)).toEqual([]);
});

test('room messages are kept without their author', async () => {
  const { ada, ben, room } = await createRoom(server);
  await sendMessage(ada, room, 'What an ending.');

  await deleteAccount(ada);

  const { messages } = await ben.api.chat.listMessages.query({ channel: room });
  expect(messages).toMatchObject([{ author: null, body: 'What an ending.' }]);
});

test("on request, only the member's own room messages are erased", async () => {
  const { ada, ben, room } = await createRoom(server);
  await sendMessage(ada, room, 'Written by Ada');
  await sendMessage(ben, room, 'Written by Ben');

  await deleteAccount(ada, true);

  expect(await listTablesContaining('Written by Ada')).toEqual([]);
  expect(await listTablesContaining('Written by Ben')).toEqual([
    'room_message',
  ]);
});

test('the address can sign up again as a new member', async () => {
  const formerMember = await server.createMember();
  await deleteAccount(formerMember);

  const { member } = await signInByEmail(server, formerMember.email);

  expect(member.displayName).toBeNull();
});

test('a member with no name can delete their account', async () => {
  const { token } = await signInByEmail(server, 'unnamed@books.example');

  await deleteAccount({ api: createHttpClient(server.url, token) });

  expect(await listTablesContaining('unnamed@books.example')).toEqual([]);
});

test('a visitor who only requests a code leaves no address or code', async () => {
  const code = await requestSignInCode(server, 'visitor@books.example');

  expect(await listTablesContaining('visitor@books.example')).toEqual([]);
  expect(await listTablesContaining(code)).not.toContain('sign_in_code');
});

test('the only admin is warned, and can then delete their account', async () => {
  const admin = await createAdmin(await startIsolatedServer());
  await expect(deleteAccount(admin)).rejects.toThrow("You're the only admin.");

  await admin.api.members.deleteAccount.mutate({
    shouldEraseRoomMessages: false,
    mayLeaveNoAdmin: true,
  });

  await expect(deleteAccount(admin)).rejects.toThrow(
    'This account is deleted.',
  );
});

test('of two admins who delete their accounts at once, one is warned', async () => {
  const isolatedServer = await startIsolatedServer();
  const admins = [
    await createAdmin(isolatedServer),
    await createAdmin(isolatedServer),
  ];

  const results = await Promise.allSettled(
    admins.map((admin) => deleteAccount(admin)),
  );

  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining("You're the only admin."),
  ]);
});

test('no foreign key to a member can refuse a deletion, or make it scan a table', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where confrelid = 'member'::regclass
      and (
        confdeltype not in ('c', 'n')
        or not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])
      )
  `.execute(database);

  expect(rows).toEqual([]);
});
