import { describe, expect, test } from 'vitest';
import { sendChanges } from '../../dev/wheel-client';
import {
  createCorrespondent,
  createGroup,
  createRoom,
  fetchMessages,
  sendMessage,
  startGroup,
} from '../support/chat-helpers';
import { startSharedServer } from '../support/test-server';
import { addBook, fetchWheel, removeEntry } from '../support/wheel-helpers';

const server = await startSharedServer();

describe('a private book', () => {
  test('that predates the public one needs consent, and stays private', async () => {
    const ada = await createCorrespondent(server);
    const ben = await createCorrespondent(server);
    await addBook(ben, 'Leaving Quietly', 'reading', {
      isPrivate: true,
      progress: 40,
    });
    const { bookId } = await addBook(ada, 'Leaving Quietly');
    const groupId = await startGroup(ada, bookId, [ben]);

    await expect(ben.api.chat.joinGroup.mutate({ groupId })).rejects.toThrow(
      'This book is private on your wheel.',
    );
    await ben.api.chat.joinGroup.mutate({
      groupId,
      shouldRevealPrivateBook: true,
    });

    expect(await fetchWheel(ben)).toMatchObject({
      pile: [],
      reading: [{ book: { id: bookId }, isPrivate: true, progress: 40 }],
    });
  });

  test('that has yet to sync is not published by joining', async () => {
    const { cleo, groupId } = await createGroup(server);

    await cleo.api.chat.joinGroup.mutate({
      groupId,
      shouldRevealPrivateBook: true,
    });

    expect((await fetchWheel(cleo)).pile).toMatchObject([{ isPrivate: true }]);
  });

  test('is not named in Activity by a reply in its group', async () => {
    const { ada, ben, title, adaEntryId, group } = await createGroup(server);
    const { id } = await sendMessage(ben, group, 'Question');
    await sendMessage(ada, group, 'Answer', { replyToId: id });
    await removeEntry(ben, (await fetchWheel(ben)).pile[0].id);
    const fetchActivity = async () =>
      JSON.stringify(await ben.api.activity.listActivity.query({}));
    expect(await fetchActivity()).toContain(title);

    await sendChanges(ada, [
      { type: 'setPrivacy', entryId: adaEntryId, isPrivate: true },
    ]);

    expect(await fetchActivity()).not.toContain(title);
  });

  test('needs consent before its holder joins a group', async () => {
    const { cleo, title, groupId } = await createGroup(server);
    await addBook(cleo, title, 'reading', { isPrivate: true });

    await expect(cleo.api.chat.joinGroup.mutate({ groupId })).rejects.toThrow(
      'This book is private on your wheel.',
    );
  });

  test('stops showing its progress if it becomes private after joining', async () => {
    const { ada, ben, adaEntryId, groupId } = await createGroup(server);

    await sendChanges(ada, [
      { type: 'setPrivacy', entryId: adaEntryId, isPrivate: true },
    ]);

    const { members } = await ben.api.chat.getGroup.query({ groupId });
    expect(members[0]).toMatchObject({ id: ada.id, progressPercent: null });
  });

  test("shows in neither a room's members nor the list of invitees", async () => {
    const { ada, cleo, title, bookId } = await createGroup(server);
    const fetchLists = () =>
      Promise.all([
        ada.api.chat.listRoomMembers.query({ bookId }),
        ada.api.chat.listInvitees.query({ bookId, memberIds: [cleo.id] }),
        ada.api.chat.listRooms.query({ bookIds: [bookId] }),
      ]);
    const earlierLists = await fetchLists();

    await addBook(cleo, title, 'reading', { isPrivate: true });

    expect(await fetchLists()).toEqual(earlierLists);
  });

  test('that nobody shows can be neither a card nor the book of a group', async () => {
    const { ada, ben, group } = await createGroup(server);
    const { bookId } = await addBook(ada, 'Secret Diary', 'reading', {
      isPrivate: true,
    });

    await expect(sendMessage(ada, group, '', { bookId })).rejects.toThrow(
      "can't be shared",
    );
    await expect(
      startGroup(ada, bookId, [ben], { shouldRevealPrivateBook: true }),
    ).rejects.toThrow('Make it visible');
  });
});

test('a card loses its book once nobody shows that book', async () => {
  const { ada, ben, room } = await createRoom(server);
  const { bookId, entryId } = await addBook(ada, 'Brief Diary');
  await sendMessage(ada, room, '', { bookId });

  await removeEntry(ada, entryId);

  expect(await fetchMessages(ben, room)).toMatchObject([{ book: null }]);
});

test("a card and an invitation leave out the sender's own remark", async () => {
  const { ada, ben, group } = await createGroup(server);
  const { bookId } = await addBook(ada, 'After the Split (from the lawyer)');

  await sendMessage(ada, group, '', { bookId });
  await startGroup(ada, bookId, [ben]);

  expect(await fetchMessages(ben, group)).toMatchObject([
    { book: { title: 'After the Split' } },
  ]);
  expect(await ben.api.chat.listGroups.query({ bookId })).toMatchObject([
    { book: { title: 'After the Split' } },
  ]);
});
