import {
  MAX_FOLLOW_COUNT,
  type ListedMember,
} from '@book-lovers/core/activity/following';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { getVisibleMember } from '../access/visibility';
import { selectListedMembers } from './listed-members';

export async function canFollowMember(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<boolean> {
  const member = await selectListedMembers(database, viewerId)
    .where('id', '=', memberId)
    .where('is_discoverable', '=', true)
    .executeTakeFirst();
  return member !== undefined;
}

export function listFollowedMembers(
  database: Database,
  followerId: string,
): Promise<ListedMember[]> {
  return selectListedMembers(database, followerId)
    .where(
      'id',
      'in',
      sql<string>`(select member_id from followed_members(${followerId}))`,
    )
    .orderBy('name_search_key')
    .execute();
}

export async function followMember(
  { database, clock }: ServerContext,
  followerId: string,
  followedId: string,
): Promise<void> {
  await getVisibleMember(database, followerId, followedId);
  if (!(await canFollowMember(database, followerId, followedId))) {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message: "You can't follow this member.",
    });
  }
  const followedMembers = await listFollowedMembers(database, followerId);
  const otherMembers = followedMembers.filter(({ id }) => id !== followedId);
  if (otherMembers.length >= MAX_FOLLOW_COUNT) {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message: `You can follow up to ${MAX_FOLLOW_COUNT} members. Unfollow someone first.`,
    });
  }
  await database
    .insertInto('follow')
    .values({
      follower_id: followerId,
      followed_id: followedId,
      created_at: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unfollowMember(
  database: Database,
  followerId: string,
  followedId: string,
): Promise<void> {
  await database
    .deleteFrom('follow')
    .where('follower_id', '=', followerId)
    .where('followed_id', '=', followedId)
    .execute();
}
