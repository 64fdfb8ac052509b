import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createCorrespondent,
  createGroup,
  fetchBodies,
  sendMessage,
  startGroup,
  toConversationChannel,
  toRoomChannel,
} from '../../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';
import {
  addBook,
  addBooks,
  fetchWheel,
  listTitles,
} from '../../../../../test/support/wheel-helpers';
import { mergeBooks } from '../../moderation/merge-books';

const server = await startSharedServer();

function createCorrespondents(count: number) {
  return Promise.all(
    Array.from({ length: count }, () => createCorrespondent(server)),
  );
}

describe('starting a group', () => {
  test('with one request id twice makes one group', async () => {
    const [ada, ben] = await createCorrespondents(2);
    const options = { requestId: randomUUID() };
    const start = () => startGroup(ada, ada.entries[0].bookId, [ben], options);

    await Promise.all([start(), start()]);

    expect(await ben.api.chat.listGroups.query({})).toHaveLength(1);
  });

  test('needs two shared books with each invitee', async () => {
    const [ada, ben] = await createCorrespondents(2);
    const stranger = await server.createMember();

    await expect(
      startGroup(ada, ada.entries[0].bookId, [ben, stranger]),
    ).rejects.toThrow('when you share two books');
  });

  test('respects "No new conversations"', async () => {
    const [ada, ben] = await createCorrespondents(2);
    await ben.api.members.updatePrivacy.mutate({
      allowsNewConversations: false,
    });

    await expect(startGroup(ada, ada.entries[0].bookId, [ben])).rejects.toThrow(
      "isn't taking new conversations",
    );
  });

  test('needs a finish after the start', async () => {
    const [ada, ben] = await createCorrespondents(2);
    const schedule = { startsOn: '2027-03-02', finishesOn: '2027-03-01' };

    await expect(
      startGroup(ada, ada.entries[0].bookId, [ben], { schedule }),
    ).rejects.toThrow('The finish has to come after the start.');
  });

  test('is refused for the eleventh time in a day', async () => {
    const [ada, ben] = await createCorrespondents(2);
    const start = () => startGroup(ada, ada.entries[0].bookId, [ben]);
    for (let index = 0; index < 10; index += 1) {
      await start();
    }

    await expect(start()).rejects.toThrow('10 groups a day');
  });

  test('counts its invitees towards the daily limit on strangers', async () => {
    const [ada, last, ...invitees] = await createCorrespondents(22);
    await startGroup(ada, ada.entries[0].bookId, invitees.slice(0, 10));
    const groupId = await startGroup(
      ada,
      ada.entries[0].bookId,
      invitees.slice(10),
    );

    await expect(
      ada.api.chat.inviteToGroup.mutate({ groupId, inviteeIds: [last.id] }),
    ).rejects.toThrow('20 new conversations a day');
    await expect(
      sendMessage(ada, toConversationChannel(last), 'Hi'),
    ).rejects.toThrow('20 new conversations a day');
  });
});

describe('joining', () => {
  test('adds the book to the pile once', async () => {
    const { cleo, title, groupId } = await createGroup(server);
    const join = () => cleo.api.chat.joinGroup.mutate({ groupId });

    await Promise.all([join(), join()]);

    expect(listTitles((await fetchWheel(cleo)).pile)).toEqual([title]);
  });

  test("allows posting from the pile in the group, and not in the book's room", async () => {
    const { ada, ben, bookId, group } = await createGroup(server);
    const room = toRoomChannel(bookId);

    await sendMessage(ben, group, 'Hello');

    expect(await fetchBodies(ada, group)).toEqual(['Hello']);
    expect(await fetchBodies(ada, room)).toEqual([]);
    await expect(sendMessage(ben, room, 'Hello')).rejects.toThrow(
      'Start reading',
    );
  });

  test('is refused after declining', async () => {
    const { cleo, groupId } = await createGroup(server);
    await cleo.api.chat.leaveGroup.mutate({ groupId });

    await expect(cleo.api.chat.joinGroup.mutate({ groupId })).rejects.toThrow(
      "You're not in this reading group.",
    );
  });
});

test('a thirteenth person cannot be invited', async () => {
  const { ada, groupId } = await createGroup(server);
  const inviteeIds = (await createCorrespondents(10)).map(({ id }) => id);

  await expect(
    ada.api.chat.inviteToGroup.mutate({ groupId, inviteeIds }),
  ).rejects.toThrow('A group can have up to 12 people.');
});

test.each(['inviteToGroup', 'removeGroupMember', 'setGroupSchedule'])(
  '%s is for the host alone',
  async (procedure) => {
    const { ada, ben, cleo, groupId } = await createGroup(server);
    const input = {
      groupId,
      memberId: ada.id,
      inviteeIds: [cleo.id],
      schedule: { startsOn: null, finishesOn: null },
    };

    await expect(ben.api.chat[procedure].mutate(input)).rejects.toThrow(
      "Only the group's host can do that.",
    );
  },
);

test('the first to have joined becomes the host when the creator leaves', async () => {
  const { ada, ben, cleo, groupId } = await createGroup(server);
  await cleo.api.chat.joinGroup.mutate({ groupId });

  await ada.api.chat.leaveGroup.mutate({ groupId });

  expect(await ben.api.chat.getGroup.query({ groupId })).toMatchObject({
    isHost: true,
  });
});

test("the last member's departure deletes the messages and ends the invitations", async () => {
  const { ada, ben, cleo, groupId, group } = await createGroup(server);
  await sendMessage(ada, group, 'Hello');
  await sendMessage(ben, group, 'Goodbye');

  await ada.api.chat.leaveGroup.mutate({ groupId });
  await ben.api.members.deleteAccount.mutate({
    shouldEraseRoomMessages: false,
  });

  const messages = server.context.database
    .selectFrom('room_message')
    .select('id')
    .where('room_id', '=', groupId);
  expect(await messages.execute()).toEqual([]);
  expect(await cleo.api.chat.listGroups.query({})).toEqual([]);
});

test('stars show only once the viewer has finished or the finish date has passed', async () => {
  const { ada, cleo, title, groupId } = await createGroup(server);
  await addBook(cleo, title, 'shelf', { rating: 4 });
  await cleo.api.chat.joinGroup.mutate({ groupId });
  const fetchRatings = async () =>
    (await ada.api.chat.getGroup.query({ groupId })).members.map(
      ({ rating }) => rating,
    );
  expect(await fetchRatings()).toEqual([null, null, null]);

  await ada.api.chat.setGroupSchedule.mutate({
    groupId,
    schedule: { startsOn: null, finishesOn: '2020-01-01' },
  });

  expect(await fetchRatings()).toEqual([null, null, 4]);
});

test("the next books are those on several members' piles, and none is private", async () => {
  const { ada, ben, cleo, groupId } = await createGroup(server);
  await addBooks(ada, ['Shared Pick', 'Lone Pick', 'Private Pick'], 'pile');
  await addBook(ben, 'Shared Pick', 'pile');
  await addBook(ben, 'Private Pick', 'pile', { isPrivate: true });
  await addBook(cleo, 'Lone Pick', 'pile');

  expect(
    listTitles(await ada.api.chat.listNextBooks.query({ groupId })),
  ).toEqual(['Shared Pick']);
});

test("a group keeps its messages, cards and progress through its book's merge", async () => {
  const { ada, ben, cleo, bookId, groupId, group } = await createGroup(server);
  await sendMessage(ada, group, 'This one', { bookId });
  const { bookId: targetBookId } = await addBook(cleo, 'The True Title');

  await mergeBooks(server.context, { sourceBookId: bookId, targetBookId });

  expect(await ben.api.chat.getGroup.query({ groupId })).toMatchObject({
    book: { id: targetBookId },
    members: [{ progressPercent: 37 }, { progressPercent: 0 }],
  });
  expect(
    await ben.api.chat.listMessages.query({ channel: group }),
  ).toMatchObject({
    messages: [{ body: 'This one', book: { id: targetBookId } }],
  });
});
