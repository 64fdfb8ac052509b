import { nameSearchSchema } from '@book-lovers/core/activity/following';
import { memberInputSchema } from '@book-lovers/core/people/member-summary';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import {
  canFollowMember,
  followMember,
  listFollowedMembers,
  unfollowMember,
} from './follows';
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
});
