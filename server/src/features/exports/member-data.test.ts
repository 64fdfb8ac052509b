import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createCorrespondent,
  sendMessage,
  toRoomChannel,
  toConversationChannel,
} from '../../../../test/support/chat-helpers';
import {
  createImportRequest,
  createNumberedTitles,
  exportMemberData,
} from '../../../../test/support/imports-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  listTitles,
  removeEntry,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const ada = await createCorrespondent(server, 'Ada');
const ben = await createCorrespondent(server, 'Ben');
const cleo = await createCorrespondent(server, 'Cleo');

await addBook(ada, 'Marker Diary', 'reading', {
  isPrivate: true,
  note: 'Marker note',
});
await ada.api.imports.importBooks.mutate(
  createImportRequest(['Marker Import']),
);
await sendMessage(
  ada,
  toRoomChannel(ada.entries[0].bookId),
  'Marker in a room',
);
await sendMessage(ada, toConversationChannel(ben), 'Marker to Ben');
const reply = await sendMessage(
  ben,
  toConversationChannel(ada),
  'Marker to Ada',
);
await ada.api.chat.setReaction.mutate({ messageId: reply.id, kind: 'heart' });
await ada.api.chat.createGroup.mutate({
  requestId: randomUUID(),
  bookId: ada.entries[0].bookId,
  schedule: { startsOn: null, finishesOn: null },
  inviteeIds: [ben.id],
});
await ada.api.activity.followMember.mutate({ memberId: ben.id });
await removeEntry(ada, (await addBook(ada, 'Marker Removed', 'pile')).entryId);
await ada.api.people.dismissSuggestion.mutate({
  bookId: (await addBook(ben, 'Marker Dismissed')).bookId,
});
await ada.api.members.sendFeedback.mutate({ body: 'Marker feedback' });
await ada.api.moderation.createReport.mutate({
  target: { kind: 'member', memberId: cleo.id },
  reason: 'spam',
  details: 'Marker report',
});
await ada.api.moderation.blockMember.mutate({ memberId: cleo.id });

test('the export has every kind of data that the member created', async () => {
  const data = JSON.parse(await exportMemberData(ada));

  expect(data).toMatchObject({
    profile: { displayName: 'Ada', email: 'member1@books.example' },
    wheel: {
      reading: [
        {
          book: { title: 'Marker Diary' },
          note: 'Marker note',
          isPrivate: true,
          reads: [{ outcome: null }],
        },
      ],
    },
    shelfEvents: [{ title: 'Winter Orchard' }, { title: 'Salt Road' }],
    roomMessages: [{ room: 'Winter Orchard', body: 'Marker in a room' }],
    directMessages: [
      { conversationWith: 'Ben', isSentByMe: true, body: 'Marker to Ben' },
      { conversationWith: 'Ben', isSentByMe: false, body: 'Marker to Ada' },
    ],
    removedEntries: [{ entry: { book: { title: 'Marker Removed' } } }],
    following: [{ displayName: 'Ben' }],
    dismissedSuggestions: [{ title: 'Marker Dismissed' }],
    readingGroups: [{ book: 'Winter Orchard' }],
    reactions: [{ kind: 'heart' }],
    blockedMembers: [{ displayName: 'Cleo' }],
    reports: [{ reportedMember: 'Cleo', details: 'Marker report' }],
    feedback: [{ body: 'Marker feedback' }],
    imports: [{ fileName: 'library.csv', addedCount: 1 }],
  });
});

test("a third member's export has none of it, not even the block or the report on them", async () => {
  const json = await exportMemberData(cleo);

  expect(json).not.toContain('Marker');
  expect(JSON.parse(json)).toMatchObject({
    blockedMembers: [],
    reports: [],
    imports: [],
  });
});

test("a correspondent's export does not have the member's address", async () => {
  expect(await exportMemberData(ben)).not.toContain(ada.email);
});

test('a wheel of several pages is exported whole and in order', async () => {
  const member = await server.createMember();
  const titles = createNumberedTitles('Paged', 1001);
  await member.api.imports.importBooks.mutate(
    createImportRequest(titles, { state: 'shelf' }),
  );

  const { wheel, shelfEvents } = JSON.parse(await exportMemberData(member));

  expect(listTitles(wheel.shelf)).toEqual(titles);
  expect(shelfEvents.map((event) => event.title)).toEqual(titles);
});
