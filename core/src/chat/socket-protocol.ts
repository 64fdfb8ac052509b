import { z } from 'zod';
import { channelSchema, type Channel } from './channel';
import { sequenceSchema, type Message, type MessagePreview } from './message';

export const SOCKET_PATH = '/socket';
export const HEARTBEAT_INTERVAL_MS = 15_000;

export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  internalError: 1011,
  /** The session is invalid or has ended, so the client must not reconnect. */
  unauthorized: 4401,
} as const;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({
    type: z.literal('subscribe'),
    channel: channelSchema,
    afterSequence: sequenceSchema,
  }),
  z.object({ type: z.literal('unsubscribe'), channel: channelSchema }),
]);

export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** What changed in the range (`afterSequence`, `lastSequence`] of a counter. */
export interface ChannelChanges {
  afterSequence: number;
  lastSequence: number;
  messages: Message[];
  deletedIds: string[];
}

/** The state of a member's unread direct messages. */
export interface Inbox {
  unreadCount: number;
  latestUnread: MessagePreview | null;
}

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | ({ type: 'inbox' } & Inbox)
  | ({ type: 'changes'; channel: Channel } & ChannelChanges)
  // The subscription has ended: fetch the latest page, then subscribe again.
  | { type: 'reset'; channel: Channel }
  // A block or an account deletion has invalidated every loaded history.
  | { type: 'invalidate' };
