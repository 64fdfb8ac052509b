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
  /** The app is too old, so the client must not reconnect. */
  updateRequired: 4426,
  /** A newer socket of the same member has taken this one's slot. */
  tooManySockets: 4429,
} as const;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('authenticate'),
    token: z.string(),
    protocolVersion: z.int().optional(),
  }),
  z.object({
    type: z.literal('subscribe'),
    channel: channelSchema,
    afterSequence: sequenceSchema,
    /** The epoch of the page that `afterSequence` continues, if there is one. */
    epoch: z.string().optional(),
  }),
  z.object({ type: z.literal('unsubscribe'), channel: channelSchema }),
]);

export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** What changed in the range (`afterSequence`, `lastSequence`] of a counter. */
export interface ChannelChanges {
  afterSequence: number;
  lastSequence: number;
  /** New messages, and older ones whose reactions have changed. */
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
  // A block, a suspension or an account deletion has invalidated every loaded history.
  | { type: 'invalidate' };
