import { z } from 'zod';
import { idSchema } from '../id-schema';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { FORMER_MEMBER_NAME } from '../members/display-name';
import type { MemberSummary } from '../people/member-summary';
import { createTextSchema } from '../text/text-schema';
import { MAX_PROGRESS } from '../wheel/wheel-entry';
import { channelSchema } from './channel';

/** A value of a room's or conversation's counter. Zero precedes every message. */
export const sequenceSchema = z.int32().nonnegative();

export interface Message {
  id: string;
  sequence: number;
  /** Null after the author has deleted their account. */
  author: MemberSummary | null;
  body: string;
  /** The quarters of the book that `body` reveals. Zero is no spoiler. */
  spoilerLevel: number;
  /** ISO timestamp. */
  createdAt: string;
}

/** A message as a list row or a notice shows it. */
export interface MessagePreview extends Omit<Message, 'body'> {
  /** Null for a spoiler past the reader's progress. */
  excerpt: string | null;
}

export interface MessagePage {
  /** In ascending order of sequence. */
  messages: Message[];
  /** The counter's value when the page was read. Subscribe from it. */
  lastSequence: number;
  /** The `beforeSequence` of the previous page, or null if there is none. */
  olderCursor: number | null;
  /** Where the viewer's unread messages start, or null if there are none. */
  firstUnreadSequence: number | null;
}

export const messageBodySchema = createTextSchema({
  label: 'Your message',
  minLength: 1,
  maxLength: MAX_MESSAGE_LENGTH,
});

export const newMessageSchema = z
  .object({
    /** Chosen by the client, which makes a retry idempotent. */
    id: idSchema,
    channel: channelSchema,
    body: messageBodySchema,
    spoilerLevel: z.int().min(0).max(MAX_PROGRESS).default(0),
  })
  .refine(
    ({ channel, spoilerLevel }) =>
      channel.kind === 'room' || spoilerLevel === 0,
    'Spoiler marks are only for rooms.',
  );

export type NewMessage = z.infer<typeof newMessageSchema>;

export function getAuthorName({ author }: Pick<Message, 'author'>): string {
  return author?.displayName ?? FORMER_MEMBER_NAME;
}
