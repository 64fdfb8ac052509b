import { bookSearchSchema } from '@book-lovers/core/books/book-query';
import { channelSchema } from '@book-lovers/core/chat/channel';
import {
  newMessageSchema,
  sequenceSchema,
} from '@book-lovers/core/chat/message';
import { idSchema } from '@book-lovers/core/id-schema';
import { memberInputSchema } from '@book-lovers/core/people/member-summary';
import { z } from 'zod';
import { createRouter } from '../../platform/http/trpc';
import { memberProcedure } from '../auth/procedures';
import { deleteOwnMessage } from './messages/delete-message';
import { getRoom } from './rooms/get-room';
import { countUnreadRooms, listRooms } from './rooms/list-rooms';
import { listConversations } from './conversations/list-conversations';
import { listMessages } from './messages/read-messages';
import { markRead } from './messages/read-state';
import { sendMessage } from './messages/send-message';
import { getConversationAccess } from '../access/conversation-access';

const offsetSchema = z.int32().nonnegative().nullish();
const querySchema = bookSearchSchema.shape.query.default('');

export const chatRouter = createRouter({
  listRooms: memberProcedure
    .input(z.object({ query: querySchema, cursor: offsetSchema }))
    .query(({ ctx, input }) =>
      listRooms(ctx.database, ctx.memberId, {
        query: input.query,
        offset: input.cursor ?? 0,
      }),
    ),

  countUnreadRooms: memberProcedure.query(({ ctx }) =>
    countUnreadRooms(ctx.database, ctx.memberId),
  ),

  getRoom: memberProcedure
    .input(z.object({ bookId: idSchema }))
    .query(({ ctx, input }) =>
      getRoom(ctx.database, ctx.memberId, input.bookId),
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
    .input(
      z.object({
        channel: channelSchema,
        beforeSequence: sequenceSchema.optional(),
      }),
    )
    .query(({ ctx, input }) => listMessages(ctx.database, ctx.memberId, input)),

  sendMessage: memberProcedure
    .input(newMessageSchema)
    .mutation(({ ctx, input }) => sendMessage(ctx, ctx.memberId, input)),

  deleteMessage: memberProcedure
    .input(z.object({ messageId: idSchema }))
    .mutation(({ ctx, input }) =>
      deleteOwnMessage(ctx.database, ctx.memberId, input.messageId),
    ),

  markRead: memberProcedure
    .input(z.object({ channel: channelSchema, sequence: sequenceSchema }))
    .mutation(({ ctx, input }) => markRead(ctx, ctx.memberId, input)),
});
