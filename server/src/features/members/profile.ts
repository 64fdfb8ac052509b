import { toNameKey } from '@book-lovers/core/members/display-name';
import type { Profile } from '@book-lovers/core/members/profile';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../../platform/context';
import { isUniqueViolation } from '../../platform/database/database';

export async function updateProfile(
  { database }: ServerContext,
  memberId: string,
  { displayName, bio }: Profile,
): Promise<void> {
  try {
    await database
      .updateTable('member')
      .set({
        display_name: displayName,
        name_key: toNameKey(displayName),
        bio: bio || null,
      })
      .where('id', '=', memberId)
      .execute();
  } catch (error) {
    if (isUniqueViolation(error, 'member_name_key_key')) {
      throw new TRPCError({
        code: 'CONFLICT',
        message: 'That name is taken. Please choose another.',
      });
    }
    throw error;
  }
}

export async function setAllowsNewConversations(
  { database }: ServerContext,
  memberId: string,
  allowsNewConversations: boolean,
): Promise<void> {
  await database
    .updateTable('member')
    .set({ allows_new_conversations: allowsNewConversations })
    .where('id', '=', memberId)
    .execute();
}
