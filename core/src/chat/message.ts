import { z } from 'zod';
import type { StoredBook } from '../books/book';
import { idSchema } from '../id-schema';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { FORMER_MEMBER_NAME } from '../members/display-name';
import type { MemberSummary } from '../people/member-summary';
import { createTextSchema } from '../text/text-schema';
import { channelSchema } from './channel';

const MAX_EXCERPT_LENGTH = 140;
export const WHOLE_BOOK_PERCENT = 100;

export const REACTION_KINDS = [
  'heart',
  'agree',
  'laugh',
  'insight',
  'sad',
] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

/** A value of a room's or conversation's counter. Zero precedes every message. */
export const sequenceSchema = z.int32().nonnegative();

export interface Reaction {
  kind: ReactionKind;
  count: number;
  /** The viewer is one of the `count` members. */
  isOwn: boolean;
}

/** The fields of a message that never change and are the same for every viewer. */
export interface MessageText {
  id: string;
  sequence: number;
  /** Null after the author has deleted their account. */
  author: MemberSummary | null;
  /** Empty for a message that is only a book card. */
  body: string;
  /** How much of the book `body` reveals. Zero is no spoiler. */
  spoilerPercent: number;
  /** ISO timestamp. */
  createdAt: string;
}

/** A message as a list row, a notice or a quote shows it. */
export interface MessagePreview extends Omit<MessageText, 'body'> {
  /** Null where the server has folded a spoiler. */
  excerpt: string | null;
}

export interface Message extends MessageText {
  /** The sequence of its latest change. Of two copies, the higher is current. */
  revision: number;
  replyToId: string | null;
  /** The message `replyToId`, or null if the viewer may not see it. */
  quote: MessagePreview | null;
  /** The book card. Null without one, and once its book is no longer public. */
  book: StoredBook | null;
  reactions: Reaction[];
}

export interface MessagePage {
  /** In ascending order of sequence. */
  messages: Message[];
  /** The counter's value when the page was read. Subscribe from it. */
  lastSequence: number;
  /** Changes with the viewer's access level and blocks, and with a restore. */
  epoch: string;
  /** The `beforeSequence` of the previous page, or null if there is none. */
  olderCursor: number | null;
  /** The `afterSequence` of the next page, or null if there is none. */
  newerCursor: number | null;
  /** The viewer's first unread message, or null if there is none. */
  firstUnreadSequence: number | null;
  /** The unread replies to the viewer, oldest first. */
  unreadReplies: Pick<Message, 'id' | 'sequence'>[];
}

/** Without a position, the request is for the latest page. */
export const pageRequestSchema = z.object({
  channel: channelSchema,
  beforeSequence: sequenceSchema.optional(),
  afterSequence: sequenceSchema.optional(),
  /** The page's centre: the first unread message, a message's id or a sequence. */
  around: z
    .union([z.literal('firstUnread'), idSchema, sequenceSchema])
    .optional(),
});

export type PageRequest = z.infer<typeof pageRequestSchema>;

export const messageBodySchema = createTextSchema({
  label: 'Your message',
  maxLength: MAX_MESSAGE_LENGTH,
});

export const newMessageSchema = z
  .object({
    /** Chosen by the client, which makes a retry idempotent. */
    id: idSchema,
    channel: channelSchema,
    body: messageBodySchema,
    spoilerPercent: z.int().min(0).max(WHOLE_BOOK_PERCENT).default(0),
    replyToId: idSchema.optional(),
    bookId: idSchema.optional(),
  })
  .refine(
    ({ body, bookId }) => body !== '' || bookId !== undefined,
    "Your message can't be empty.",
  );

export type NewMessage = z.infer<typeof newMessageSchema>;

export function getAuthorName({ author }: Pick<Message, 'author'>): string {
  return author?.displayName ?? FORMER_MEMBER_NAME;
}

export function toExcerpt(body: string): string {
  const codePoints = Array.from(body.replace(/\s+/g, ' '));
  return codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
}

export function toMessagePreview(message: MessageText): MessagePreview {
  const { id, sequence, author, body, spoilerPercent, createdAt } = message;
  const excerpt = toExcerpt(body);
  return { id, sequence, author, spoilerPercent, createdAt, excerpt };
}
