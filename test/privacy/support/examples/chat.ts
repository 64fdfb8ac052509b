import { randomUUID } from 'node:crypto';

export function createChatExamples({ memberId, bookId, messageId, text }) {
  const channel = { kind: 'room', id: bookId };
  // A book's own room has the book's id, and must not pass for a group.
  const groupId = bookId;
  const schedule = { startsOn: '2026-03-01', finishesOn: '2026-03-29' };
  return {
    'chat.countUnreadRooms': {},
    'chat.createGroup': {
      requestId: randomUUID(),
      bookId,
      schedule,
      inviteeIds: [memberId],
    },
    'chat.deleteMessage': { messageId },
    'chat.discardMessage': { messageId },
    'chat.getConversationAccess': { memberId },
    'chat.getGroup': { groupId },
    'chat.getRoom': { bookId },
    'chat.inviteToGroup': { groupId, inviteeIds: [memberId] },
    'chat.joinGroup': { groupId },
    'chat.leaveGroup': { groupId },
    'chat.listConversations': { cursor: 0 },
    'chat.listGroups': { bookId },
    'chat.listInvitees': { bookId, memberIds: [memberId] },
    'chat.listMessages': {
      channel: { kind: 'conversation', id: memberId },
      beforeSequence: 99,
    },
    'chat.listNextBooks': { groupId },
    'chat.listRoomMembers': { bookId, cursor: 0 },
    'chat.listRooms': { bookIds: [bookId], cursor: 0 },
    'chat.markChannelRead': { channel, sequence: 1 },
    'chat.removeGroupMember': { groupId, memberId },
    'chat.removeHiddenGroupMembers': { groupId },
    'chat.sendMessage': {
      id: randomUUID(),
      channel,
      body: text,
      spoilerPercent: 25,
      replyToId: messageId,
      bookId,
    },
    'chat.setGroupSchedule': { groupId, schedule },
    'chat.setReaction': { messageId, kind: 'heart' },
    'chat.setRoomMuted': { channel, isMuted: false },
  };
}
