import { channelSchema } from '@book-lovers/core/chat/channel';
import {
  newMessageSchema,
  pageRequestSchema,
  REACTION_KINDS,
  sequenceSchema,
} from '@book-lovers/core/chat/message';
import {
  inviteeIdsSchema,
  newGroupSchema,
  revealConsentSchema,
  scheduleSchema,
} from '@book-lovers/core/chat/reading-group';
import { idSchema } from '@book-lovers/core/id-schema';
import { memberInputSchema } from '@book-lovers/core/people/member-summary';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { getConversationAccess } from '../access/conversation-access';
import { createLimitedProcedure, memberProcedure } from '../auth/procedures';
import { listConversations } from './conversations/list-conversations';
import {
  createGroup,
  inviteToGroup,
  removeGroupMember,
  removeHiddenGroupMembers,
  setGroupSchedule,
} from './groups/host-group';
import { listInvitees } from './groups/list-invitees';
import { joinGroup, leaveGroup } from './groups/membership';
import { getGroup, listGroups, listNextBooks } from './groups/read-groups';
import { deleteOwnMessage, discardMessage } from './messages/delete-message';
import { listMessages } from './messages/read-messages';
import { markChannelRead } from './messages/read-state';
import { sendMessage } from './messages/send-message';
import { setReaction } from './messages/set-reaction';
import { getRoom, listRoomMembers } from './rooms/get-room';
import { listRooms } from './rooms/list-rooms';
import { countUnreadRooms, setRoomMuted } from './rooms/room-activity';

const offsetSchema = z.int32().nonnegative().nullish();
const idListSchema = z.array(idSchema).max(100);
const messageInputSchema = z.object({ messageId: idSchema });
const groupInputSchema = z.object({ groupId: idSchema });

/** For writes that leave no row to count. */
const throttledProcedure = createLimitedProcedure({
  maxConcurrentCount: 10,
  maxCountPerMinute: 60,
  message: "You're going very quickly. Try again in a minute.",
});

export const chatRouter = createRouter({
  listRooms: memberProcedure
    .input(z.object({ bookIds: idListSchema.optional(), cursor: offsetSchema }))
    .query(({ ctx, input: { bookIds, cursor } }) =>
      listRooms(ctx.database, ctx.memberId, { bookIds, offset: cursor ?? 0 }),
    ),

  countUnreadRooms: memberProcedure.query(({ ctx }) =>
    countUnreadRooms(ctx.database, ctx.memberId),
  ),

  getRoom: memberProcedure
    .input(z.object({ bookId: idSchema }))
    .query(({ ctx, input }) =>
      getRoom(ctx.database, ctx.memberId, input.bookId),
    ),

  listRoomMembers: memberProcedure
    .input(z.object({ bookId: idSchema, cursor: offsetSchema }))
    .query(({ ctx, input: { bookId, cursor } }) =>
      listRoomMembers(ctx.database, ctx.memberId, {
        bookId,
        offset: cursor ?? 0,
      }),
    ),

  setRoomMuted: memberProcedure
    .input(
      z.object({
        channel: channelSchema.extend({ kind: z.enum(['room', 'group']) }),
        isMuted: z.boolean(),
      }),
    )
    .mutation(({ ctx, input }) =>
      setRoomMuted(ctx.database, ctx.memberId, input),
    ),

  listConversations: memberProcedure
    .input(z.object({ cursor: offsetSchema }))
    .query(({ ctx, input }) =>
      listConversations(ctx.database, ctx.memberId, input.cursor ?? 0),
    ),

  getConversationAccess: memberProcedure
    .input(memberInputSchema)
    .query(({ ctx, input }) =>
      getConversationAccess(ctx.database, ctx.memberId, input.memberId),
    ),

  listMessages: memberProcedure
    .input(pageRequestSchema)
    .query(({ ctx, input }) => listMessages(ctx.database, ctx.memberId, input)),

  sendMessage: memberProcedure
    .input(newMessageSchema)
    .mutation(({ ctx, input }) => sendMessage(ctx, ctx.memberId, input)),

  deleteMessage: memberProcedure
    .input(messageInputSchema)
    .mutation(({ ctx, input }) =>
      deleteOwnMessage(ctx.database, ctx.memberId, input.messageId),
    ),

  discardMessage: throttledProcedure
    .input(messageInputSchema)
    .mutation(({ ctx, input }) =>
      discardMessage(ctx, ctx.memberId, input.messageId),
    ),

  setReaction: throttledProcedure
    .input(
      messageInputSchema.extend({ kind: z.enum(REACTION_KINDS).nullable() }),
    )
    .mutation(({ ctx, input }) =>
      setReaction(ctx.database, ctx.memberId, input),
    ),

  markChannelRead: memberProcedure
    .input(z.object({ channel: channelSchema, sequence: sequenceSchema }))
    .mutation(({ ctx, input }) => markChannelRead(ctx, ctx.memberId, input)),

  listGroups: memberProcedure
    .input(z.object({ bookId: idSchema.optional() }))
    .query(({ ctx, input }) => listGroups(ctx.database, ctx.memberId, input)),

  getGroup: memberProcedure
    .input(groupInputSchema)
    .query(({ ctx, input }) => getGroup(ctx, ctx.memberId, input.groupId)),

  listNextBooks: memberProcedure
    .input(groupInputSchema)
    .query(({ ctx, input }) =>
      listNextBooks(ctx.database, ctx.memberId, input.groupId),
    ),

  listInvitees: memberProcedure
    .input(z.object({ bookId: idSchema, memberIds: idListSchema }))
    .query(({ ctx, input }) => listInvitees(ctx.database, ctx.memberId, input)),

  createGroup: memberProcedure
    .input(newGroupSchema)
    .mutation(({ ctx, input }) => createGroup(ctx, ctx.memberId, input)),

  inviteToGroup: throttledProcedure
    .input(groupInputSchema.extend({ inviteeIds: inviteeIdsSchema }))
    .mutation(({ ctx, input }) => inviteToGroup(ctx, ctx.memberId, input)),

  setGroupSchedule: memberProcedure
    .input(groupInputSchema.extend({ schedule: scheduleSchema }))
    .mutation(({ ctx, input }) => setGroupSchedule(ctx, ctx.memberId, input)),

  removeGroupMember: memberProcedure
    .input(groupInputSchema.extend({ memberId: idSchema }))
    .mutation(({ ctx, input }) => removeGroupMember(ctx, ctx.memberId, input)),

  removeHiddenGroupMembers: memberProcedure
    .input(groupInputSchema)
    .mutation(({ ctx, input }) =>
      removeHiddenGroupMembers(ctx, ctx.memberId, input.groupId),
    ),

  joinGroup: memberProcedure
    .input(
      groupInputSchema.extend({ shouldRevealPrivateBook: revealConsentSchema }),
    )
    .mutation(({ ctx, input }) => joinGroup(ctx, ctx.memberId, input)),

  leaveGroup: memberProcedure
    .input(groupInputSchema)
    .mutation(({ ctx, input }) => leaveGroup(ctx, ctx.memberId, input.groupId)),
});
