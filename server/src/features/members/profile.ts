import { toNameKey } from '@book-lovers/core/members/display-name';
import type {
  PrivacySettings,
  Profile,
} from '@book-lovers/core/members/profile';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import { isUniqueViolation } from '../../platform/database/database';

/** Changes only the fields that are given. */
export async function updateProfile(
  { database }: ServerContext,
  memberId: string,
  { displayName, bio }: Partial<Profile>,
): Promise<void> {
  if (displayName === undefined && bio === undefined) {
    return;
  }
  try {
    await database
      .updateTable('member')
      .set({
        display_name: displayName,
        name_key: displayName && toNameKey(displayName),
        bio: bio === '' ? null : bio,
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

/** Changes only the settings that are given. */
export async function updatePrivacy(
  { database }: ServerContext,
  memberId: string,
  settings: Partial<PrivacySettings>,
): Promise<void> {
  await database
    .updateTable('member')
    .set({
      allows_new_conversations: settings.allowsNewConversations,
      shows_ratings: settings.showsRatings,
      is_discoverable: settings.isDiscoverable,
    })
    // The People index rereads the members whose `wheel_xid` has changed.
    .$if(settings.showsRatings !== undefined, (query) =>
      query.set('wheel_xid', sql`pg_current_xact_id()`),
    )
    .where('id', '=', memberId)
    .execute();
}

/** Keeps the time of the first agreement. */
export async function acceptTerms(
  { database, clock }: ServerContext,
  memberId: string,
): Promise<void> {
  await database
    .updateTable('member')
    .set({ terms_accepted_at: clock.now() })
    .where('id', '=', memberId)
    .where('terms_accepted_at', 'is', null)
    .execute();
}
