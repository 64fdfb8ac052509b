import { randomUUID } from 'node:crypto';

export function createChatExamples({ memberId, bookId, messageId, text }) {
  const channel = { kind: 'room', id: bookId };
  return {
    'chat.countUnreadRooms': {},
    'chat.deleteMessage': { messageId },
    'chat.getRoom': { bookId },
    'chat.getConversationAccess': { memberId },
    'chat.listMessages': {
      channel: { kind: 'thread', id: memberId },
      beforeSequence: 99,
    },
    'chat.listRooms': { query: text, cursor: 0 },
    'chat.listConversations': { cursor: 0 },
    'chat.markRead': { channel, sequence: 1 },
    'chat.sendMessage': {
      id: randomUUID(),
      channel,
      body: text,
      spoilerLevel: 1,
    },
  };
}
