import type { CurrentMember } from '@book-lovers/core/members/current-member';
import { buildInviteLink } from '@book-lovers/core/members/invite-code';
import type { ServerContext } from '../../platform/context';
import { createUnauthorizedError } from './procedures';

export async function getCurrentMember(
  { database, config }: ServerContext,
  memberId: string,
): Promise<CurrentMember> {
  const member = await database
    .selectFrom('member')
    .selectAll()
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!member) {
    throw createUnauthorizedError();
  }
  return {
    id: member.id,
    email: member.email,
    displayName: member.display_name,
    bio: member.bio ?? '',
    inviteCode: member.invite_code,
    inviteLink: buildInviteLink(config.publicUrl, member.invite_code),
    digest: { isEnabled: member.digest_enabled, frequency: member.digest_freq },
    allowsNewConversations: member.allows_new_conversations,
    showsRatings: member.shows_ratings,
    isDiscoverable: member.is_discoverable,
    hasAcceptedTerms: member.terms_accepted_at !== null,
    isAdmin: member.is_admin,
  };
}
