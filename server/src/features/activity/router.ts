import { activityCursorSchema } from '@book-lovers/core/activity/activity-line';
import { nameSearchSchema } from '@book-lovers/core/activity/following';
import { memberInputSchema } from '@book-lovers/core/people/member-summary';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import {
  canFollowMember,
  followMember,
  listFollowedMembers,
  unfollowMember,
} from './follows';
import { findInviter, listInvitees } from './invitations';
import {
  hasUnseenActivity,
  listActivity,
  markActivitySeen,
} from './list-activity';
import { searchMembers } from './search-members';

export const activityRouter = createRouter({
  searchMembers: memberProcedure
    .input(nameSearchSchema)
    .query(({ ctx, input }) =>
      searchMembers(ctx.database, ctx.memberId, input.query),
    ),

  canFollowMember: memberProcedure
    .input(memberInputSchema)
    .query(({ ctx, input }) =>
      canFollowMember(ctx.database, ctx.memberId, input.memberId),
    ),

  followMember: memberProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) =>
      followMember(ctx, ctx.memberId, input.memberId),
    ),

  unfollowMember: memberProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) =>
      unfollowMember(ctx.database, ctx.memberId, input.memberId),
    ),

  listFollowedMembers: memberProcedure.query(({ ctx }) =>
    listFollowedMembers(ctx.database, ctx.memberId),
  ),

  getInviter: memberProcedure.query(({ ctx }) =>
    findInviter(ctx.database, ctx.memberId),
  ),

  listInvitees: memberProcedure.query(({ ctx }) =>
    listInvitees(ctx, ctx.memberId),
  ),

  listActivity: memberProcedure
    .input(z.object({ cursor: activityCursorSchema.nullish() }))
    .query(({ ctx, input }) => listActivity(ctx, ctx.memberId, input.cursor)),

  hasUnseenActivity: memberProcedure.query(({ ctx }) =>
    hasUnseenActivity(ctx, ctx.memberId),
  ),

  markActivitySeen: memberProcedure
    .input(z.object({ seenAt: z.iso.datetime() }))
    .mutation(({ ctx, input }) =>
      markActivitySeen(ctx, ctx.memberId, input.seenAt),
    ),
});
