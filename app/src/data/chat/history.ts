import type { Message, MessagePage } from '@book-lovers/core/chat/message';
import type { ChannelChanges } from '@book-lovers/core/chat/socket-protocol';

/** The loaded part of a channel, from `olderCursor` to `lastSequence`. */
export interface History extends MessagePage {
  /** Stops a late response from restoring a deleted message. */
  deletedIds: ReadonlySet<string>;
}

/** Adds the messages that are new, not deleted, and within the loaded range. */
export function addMessages(history: History, messages: Message[]): History {
  const knownIds = new Set(history.messages.map(({ id }) => id));
  const additions = messages.filter(
    ({ id, sequence }) =>
      !knownIds.has(id) &&
      !history.deletedIds.has(id) &&
      sequence >= (history.olderCursor ?? 0),
  );
  if (additions.length === 0) {
    return history;
  }
  return {
    ...history,
    messages: [...history.messages, ...additions].sort(
      (left, right) => left.sequence - right.sequence,
    ),
  };
}

export function removeMessages(history: History, ids: string[]): History {
  if (ids.length === 0) {
    return history;
  }
  const deletedIds = new Set([...history.deletedIds, ...ids]);
  const messages = history.messages.filter(({ id }) => !deletedIds.has(id));
  return { ...history, messages, deletedIds };
}

/** Starts again from the latest page, keeping only the known deletions. */
export function replaceHistory(
  history: History | null,
  page: MessagePage,
): History {
  const deletedIds = history?.deletedIds ?? new Set();
  return addMessages({ ...page, messages: [], deletedIds }, page.messages);
}

export function addOlderPage(history: History, page: MessagePage): History {
  return addMessages(
    { ...history, olderCursor: page.olderCursor },
    page.messages,
  );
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

/** Ignores changes that do not continue `history`: a replaced subscription's. */
export function applyChanges(
  history: History,
  changes: ChannelChanges,
): History {
  const { afterSequence, lastSequence, messages, deletedIds } = changes;
  if (
    afterSequence > history.lastSequence ||
    lastSequence <= history.lastSequence
  ) {
    return history;
  }
  return addMessages(
    removeMessages({ ...history, lastSequence }, deletedIds),
    messages,
  );
}
