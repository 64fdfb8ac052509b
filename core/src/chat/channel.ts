import { z } from 'zod';
import { idSchema } from '../id-schema';

/**
 * A place to talk, from one member's point of view. `id` is the id of the room's
 * book, of the reading group, or of the conversation's other member.
 */
export const channelSchema = z.object({
  kind: z.enum(['room', 'group', 'conversation']),
  id: idSchema,
});

export type Channel = z.infer<typeof channelSchema>;

export function getChannelKey({ kind, id }: Channel): string {
  return `${kind}:${id}`;
}

export function isSameChannel(left: Channel, right: Channel): boolean {
  return left.kind === right.kind && left.id === right.id;
}
