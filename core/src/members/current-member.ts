import { z } from 'zod';
import { digestPreferencesSchema } from './digest-preferences';

export const currentMemberSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Null until the member has chosen a name. */
  displayName: z.string().nullable(),
  bio: z.string(),
  inviteCode: z.string(),
  inviteLink: z.string(),
  digest: digestPreferencesSchema,
  allowsNewConversations: z.boolean(),
  isAdmin: z.boolean(),
});

/** A member's own account. It is never sent to another member. */
export type CurrentMember = z.infer<typeof currentMemberSchema>;
