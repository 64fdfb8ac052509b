import {
  toMessagePreview,
  type MessagePreview,
  type MessageText,
} from './message';

export interface Reader {
  memberId: string;
  /** The percentage of the book read. Zero in a conversation, which has no book. */
  progress: number;
}

export function isSpoilerFor(
  reader: Reader,
  { author, spoilerPercent }: Pick<MessageText, 'author' | 'spoilerPercent'>,
): boolean {
  return spoilerPercent > reader.progress && author?.id !== reader.memberId;
}

/** Returns a preview that has no excerpt if `message` is a spoiler for `reader`. */
export function toFoldedPreview(
  reader: Reader,
  message: MessageText,
): MessagePreview {
  const preview = toMessagePreview(message);
  return isSpoilerFor(reader, message)
    ? { ...preview, excerpt: null }
    : preview;
}
