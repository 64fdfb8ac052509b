import type { Message, MessagePage } from '@book-lovers/core/chat/message';
import type { ChannelChanges } from '@book-lovers/core/chat/socket-protocol';

/** The list renders every loaded message, so this bounds its cost. */
const MAX_LOADED_MESSAGE_COUNT = 160;

/** The loaded part of a channel, between its cursors, as of `lastSequence`. */
export interface History extends MessagePage {
  /** Stops a late response from restoring a deleted message or its quote. */
  deletedIds: ReadonlySet<string>;
}

/** Adds or updates those of `messages` that are within the loaded range. */
export function mergeMessages(history: History, messages: Message[]): History {
  const { deletedIds, olderCursor, newerCursor } = history;
  const messagesById = new Map<string, Message>();
  for (const message of [...history.messages, ...messages]) {
    const { id, sequence, revision, quote } = message;
    const isInRange =
      sequence >= (olderCursor ?? 0) && sequence <= (newerCursor ?? Infinity);
    const isNewer = revision > (messagesById.get(id)?.revision ?? 0);
    if (isInRange && isNewer && !deletedIds.has(id)) {
      const isQuoteDeleted = quote && deletedIds.has(quote.id);
      messagesById.set(
        id,
        isQuoteDeleted ? { ...message, quote: null } : message,
      );
    }
  }
  return {
    ...history,
    messages: [...messagesById.values()].sort(
      (left, right) => left.sequence - right.sequence,
    ),
    unreadReplies: history.unreadReplies.filter(
      ({ id }) => !deletedIds.has(id),
    ),
  };
}

export function removeMessages(history: History, ids: string[]): History {
  const deletedIds = new Set([...history.deletedIds, ...ids]);
  return mergeMessages({ ...history, deletedIds }, []);
}

/** Starts again from `page`. A restore, which changes the epoch, may undo deletions. */
export function replaceHistory(
  history: History | null,
  page: MessagePage,
): History {
  const deletedIds =
    history?.epoch === page.epoch ? history.deletedIds : new Set<string>();
  return mergeMessages({ ...page, deletedIds }, []);
}

/**
 * Changes to the page's messages were ignored while it loaded. So `lastSequence`
 * goes back to the page's, and the caller subscribes from there.
 */
export function addPage(
  history: History,
  cursorName: 'olderCursor' | 'newerCursor',
  page: MessagePage,
): History {
  const lastSequence = Math.min(history.lastSequence, page.lastSequence);
  return mergeMessages(
    { ...history, lastSequence, [cursorName]: page[cursorName] },
    page.messages,
  );
}

/** Unloads the messages furthest from `sequence`, beyond the limit. */
export function trimHistory(history: History, sequence: number): History {
  const excessCount = history.messages.length - MAX_LOADED_MESSAGE_COUNT;
  if (excessCount <= 0) {
    return history;
  }
  const olderCount = history.messages.filter(
    (message) => message.sequence < sequence,
  ).length;
  const startIndex = Math.min(
    Math.max(olderCount - MAX_LOADED_MESSAGE_COUNT / 2, 0),
    excessCount,
  );
  const messages = history.messages.slice(
    startIndex,
    startIndex + MAX_LOADED_MESSAGE_COUNT,
  );
  const sequences = messages.map((message) => message.sequence);
  return {
    ...history,
    messages,
    olderCursor: startIndex > 0 ? Math.min(...sequences) : history.olderCursor,
    newerCursor:
      startIndex < excessCount ? Math.max(...sequences) : history.newerCursor,
  };
}

/** Finds the first message from another member that was unread on loading. */
export function findFirstUnreadId(
  { messages, firstUnreadSequence }: History,
  viewerId: string,
): string | undefined {
  return messages.find(
    ({ sequence, author }) =>
      sequence >= (firstUnreadSequence ?? Infinity) && author?.id !== viewerId,
  )?.id;
}

function isReplyTo(memberId: string, { author, quote }: Message): boolean {
  return quote?.author?.id === memberId && author?.id !== memberId;
}

/** Ignores a frame that does not continue `history`: a replaced subscription's. */
export function applyFrame(
  history: History,
  changes: ChannelChanges,
  viewerId: string,
): History {
  const { afterSequence, lastSequence, messages, deletedIds } = changes;
  if (
    afterSequence > history.lastSequence ||
    lastSequence <= history.lastSequence
  ) {
    return history;
  }
  const knownSequence = Math.max(
    history.lastSequence,
    history.unreadReplies.at(-1)?.sequence ?? 0,
  );
  const unreadReplies = [
    ...history.unreadReplies,
    ...messages.filter(
      (message) =>
        message.sequence > knownSequence && isReplyTo(viewerId, message),
    ),
  ];
  return mergeMessages(
    removeMessages({ ...history, lastSequence, unreadReplies }, deletedIds),
    messages,
  );
}
