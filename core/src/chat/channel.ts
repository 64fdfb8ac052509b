import { z } from 'zod';
import { idSchema } from '../id-schema';

/**
 * A room or a thread, from one member's point of view. `id` is the book's id
 * for a room, and the other member's id for a thread.
 */
export const channelSchema = z.object({
  kind: z.enum(['room', 'thread']),
  id: idSchema,
});

export type Channel = z.infer<typeof channelSchema>;

export function getChannelKey({ kind, id }: Channel): string {
  return `${kind}:${id}`;
}
