import { describe, expect, test } from 'vitest';
import { findVisibleMessage } from '../../server/src/features/chat/messages/read-messages';
import {
  createCorrespondent,
  createGroup,
  sendMessage,
  startGroup,
  suspendMember,
  toRoomChannel,
} from '../support/chat-helpers';
import { openSocket } from '../support/chat-socket';
import { exportMemberData } from '../support/imports-helpers';
import { startSharedServer } from '../support/test-server';
import { addBook } from '../support/wheel-helpers';

const server = await startSharedServer();

const OUTSIDERS = {
  async 'another reader of the book'({ title }) {
    const member = await createCorrespondent(server);
    await addBook(member, title, 'reading');
    return member;
  },
  'an invitee': async ({ cleo }) => cleo,
  async 'a member who left'({ ben, groupId }) {
    await ben.api.chat.leaveGroup.mutate({ groupId });
    return ben;
  },
  async 'a member who was removed'({ ada, ben, groupId }) {
    await ada.api.chat.removeGroupMember.mutate({ groupId, memberId: ben.id });
    return ben;
  },
};

describe.each(Object.entries(OUTSIDERS))('%s', (_name, getOutsider) => {
  test("gets none of a group's messages or progress by HTTP", async () => {
    const fixture = await createGroup(server);
    const { ada, bookId, groupId, group } = fixture;
    const outsider = await getOutsider(fixture);
    const { id: messageId } = await sendMessage(ada, group, 'Group secret');
    const { chat } = outsider.api;

    const replies = await Promise.allSettled([
      chat.listMessages.query({ channel: group }),
      chat.listMessages.query({ channel: toRoomChannel(groupId) }),
      chat.listMessages.query({
        channel: toRoomChannel(bookId),
        around: messageId,
      }),
      chat.getGroup.query({ groupId }),
      chat.listGroups.query({}),
      chat.listRooms.query({ bookIds: [bookId, groupId] }),
      chat.setReaction.mutate({ messageId, kind: 'heart' }),
      sendMessage(outsider, group, 'Hello', { id: messageId }),
      sendMessage(outsider, toRoomChannel(bookId), 'Hello', {
        replyToId: messageId,
      }),
      findVisibleMessage(server.context.database, outsider.id, messageId),
      exportMemberData(outsider),
    ]);

    expect(JSON.stringify(replies)).not.toMatch(
      /Group secret|"progressPercent":\d/,
    );
  });

  test("gets none of a group's messages by socket", async () => {
    const fixture = await createGroup(server);
    const socket = await openSocket(server.url, await getOutsider(fixture));
    await sendMessage(fixture.ada, fixture.group, 'Group secret');

    for (const channel of [fixture.group, toRoomChannel(fixture.groupId)]) {
      await socket.subscribe(channel);
      await socket.waitForFrame({ type: 'reset', channel });
    }

    expect(socket.frames.filter(({ type }) => type === 'changes')).toEqual([]);
  });

  test('cannot post in a group', async () => {
    const fixture = await createGroup(server);

    await expect(
      sendMessage(await getOutsider(fixture), fixture.group, 'Hello'),
    ).rejects.toThrow("You're not in this reading group.");
  });
});

test("a removed member's open socket gets no later message", async () => {
  const { ada, ben, groupId, group } = await createGroup(server);
  const socket = await openSocket(server.url, ben);
  await socket.subscribe(group);
  await sendMessage(ada, group, 'Before');
  await socket.waitForBody('Before');

  await ada.api.chat.removeGroupMember.mutate({ groupId, memberId: ben.id });
  await sendMessage(ada, group, 'After');

  await socket.waitForFrame({ type: 'reset' });
  expect(socket.listBodies()).toEqual(['Before']);
});

const WAYS_TO_HIDE = {
  'a block by the viewer': (viewer, member) =>
    viewer.api.moderation.blockMember.mutate({ memberId: member.id }),
  'a block of the viewer': (viewer, member) =>
    member.api.moderation.blockMember.mutate({ memberId: viewer.id }),
  'a suspension': (_viewer, member) => suspendMember(server, member),
  'a deleted account': (_viewer, member) =>
    member.api.members.deleteAccount.mutate({ shouldEraseRoomMessages: true }),
};

describe.each(Object.entries(WAYS_TO_HIDE))('after %s', (_name, hideMember) => {
  test("a group shows none of the member's progress, quotes, reactions or pile", async () => {
    const { ada, ben, cleo, bookId, groupId, group } =
      await createGroup(server);
    await cleo.api.chat.joinGroup.mutate({ groupId });
    await addBook(ada, 'Next Pick', 'pile');
    await addBook(ben, 'Next Pick', 'pile');
    const original = await sendMessage(ada, group, 'Hidden words');
    const reply = await sendMessage(cleo, group, 'Reply', {
      replyToId: original.id,
    });
    await ada.api.chat.setReaction.mutate({
      messageId: reply.id,
      kind: 'heart',
    });

    await hideMember(ben, ada);
    const { chat } = ben.api;
    const page = await chat.listMessages.query({ channel: group });
    const socket = await openSocket(server.url, ben);
    await socket.subscribe(group, page.lastSequence);
    await cleo.api.chat.setReaction.mutate({
      messageId: reply.id,
      kind: 'sad',
    });
    await socket.waitForBody('Reply');

    const replies = await Promise.all([
      chat.getGroup.query({ groupId }),
      chat.listGroups.query({}),
      chat.listNextBooks.query({ groupId }),
      chat.listRoomMembers.query({ bookId }),
      chat.listInvitees.query({ bookId, memberIds: [ada.id] }),
    ]);
    expect(JSON.stringify([page, socket.frames, replies])).not.toMatch(
      new RegExp(`${ada.id}|Hidden words|heart|Next Pick`),
    );
  });

  test("the member's invitation is gone, and cannot be accepted", async () => {
    const { ada, cleo, groupId } = await createGroup(server);

    await hideMember(cleo, ada);

    expect(await cleo.api.chat.listGroups.query({})).toEqual([]);
    await expect(cleo.api.chat.joinGroup.mutate({ groupId })).rejects.toThrow(
      "You're not in this reading group.",
    );
  });
});

test('a finished group does not show a hidden rating', async () => {
  const { ada, ben } = await createGroup(server);
  const { bookId } = await addBook(ada, 'Rated Book', 'shelf', { rating: 5 });
  await addBook(ben, 'Rated Book', 'shelf', { rating: 1 });
  const groupId = await startGroup(ada, bookId, [ben]);
  await ben.api.chat.joinGroup.mutate({ groupId });

  await ben.api.members.updatePrivacy.mutate({ showsRatings: false });

  const { members } = await ada.api.chat.getGroup.query({ groupId });
  expect(members.map(({ rating }) => rating)).toEqual([5, null]);
});

test("a member's export has their groups, group messages, reactions and mutes", async () => {
  const { ben, title, group } = await createGroup(server);
  const { id: messageId } = await sendMessage(ben, group, 'Hello');
  await ben.api.chat.setReaction.mutate({ messageId, kind: 'heart' });
  await ben.api.chat.setRoomMuted.mutate({ channel: group, isMuted: true });

  expect(JSON.parse(await exportMemberData(ben))).toMatchObject({
    readingGroups: [{ book: title, status: 'joined' }],
    roomMessages: [{ room: title, isInGroup: true, body: 'Hello' }],
    reactions: [{ kind: 'heart' }],
    mutedRooms: [{ room: title }],
  });
});
