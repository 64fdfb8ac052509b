import {
  toMessagePreview,
  type Message,
  type MessagePreview,
} from '@book-lovers/core/chat/message';
import { isSameDay } from 'date-fns/isSameDay';
import type { UnsentMessage } from './outbox-storage';

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

export type TimelineMessage = Message | UnsentMessage;

/** A group is a run of one author's messages, close in time and on one day. */
export interface TimelineRow {
  message: TimelineMessage;
  /** The message replied to, if the viewer may see it. */
  quote: MessagePreview | null;
  isOwn: boolean;
  isFirstOfDay: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export function isUnsent(message: TimelineMessage): message is UnsentMessage {
  return 'failure' in message;
}

/** Lays out `messages`, which are oldest first, for the member `viewerId`. */
export function toTimelineRows(
  messages: TimelineMessage[],
  viewerId: string,
): TimelineRow[] {
  function getAuthorId(message: TimelineMessage): string | undefined {
    return isUnsent(message) ? viewerId : message.author?.id;
  }

  /** An unsent message and a preview's messages quote from what is loaded. */
  function findQuote(message: TimelineMessage): MessagePreview | null {
    if (!isUnsent(message) && message.quote) {
      return message.quote;
    }
    const original =
      message.replyToId && messages.find(({ id }) => id === message.replyToId);
    return original && !isUnsent(original) ? toMessagePreview(original) : null;
  }

  function isSameGroup(
    earlier?: TimelineMessage,
    later?: TimelineMessage,
  ): boolean {
    // Two messages without an author may be from different former members.
    if (!earlier || !later || !getAuthorId(earlier)) {
      return false;
    }
    const gapMs = Date.parse(later.createdAt) - Date.parse(earlier.createdAt);
    return (
      getAuthorId(earlier) === getAuthorId(later) &&
      gapMs <= MAX_GROUP_GAP_MS &&
      isSameDay(earlier.createdAt, later.createdAt)
    );
  }

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      quote: findQuote(message),
      isOwn: getAuthorId(message) === viewerId,
      isFirstOfDay:
        !previous || !isSameDay(previous.createdAt, message.createdAt),
      isFirstInGroup: !isSameGroup(previous, message),
      isLastInGroup: !isSameGroup(message, messages[index + 1]),
    };
  });
}
