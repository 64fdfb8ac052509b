import {
  GROUP_FULL_MESSAGE,
  MAX_GROUP_SIZE,
  type NewGroup,
  type Schedule,
} from '@book-lovers/core/chat/reading-group';
import { TRPCError } from '@trpc/server';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { ServerContext } from '../../../platform/context';
import { isInvitationVoid } from '../../access/group-invitations';
import { getChannelViewer } from '../../access/room-access';
import { resolveBookId } from '../../books/redirects';
import { enforceStrangerLimit } from '../messages/send-limits';
import { assertMayMessage, lockWriter } from '../messages/write-access';
import {
  addGroupMember,
  endMembership,
  getPublicBook,
  lockGroup,
  type GroupScope,
} from './membership';
import { findHostId, listHiddenMemberIds } from './read-groups';

const MAX_NEW_GROUPS_PER_DAY = 10;

async function assertInvitable(
  { transaction, memberId, now }: Omit<GroupScope, 'groupId'>,
  inviteeIds: string[],
): Promise<void> {
  for (const id of inviteeIds) {
    await assertMayMessage(transaction, memberId, id);
  }
  await enforceStrangerLimit(transaction, memberId, {
    recipientIds: inviteeIds,
    now,
  });
}

/** Leaves those who are already members or invitees as they are. */
async function insertInvitations(
  { transaction, memberId, groupId, now }: GroupScope,
  inviteeIds: string[],
): Promise<void> {
  await transaction
    .updateTable('group_member')
    .set({ status: 'left' })
    .where('group_id', '=', groupId)
    .where(isInvitationVoid)
    .execute();
  const invitation = {
    status: 'invited',
    invited_by: memberId,
    invited_at: now,
  } as const;
  await transaction
    .insertInto('group_member')
    .values(
      [...new Set(inviteeIds)].map((id) => ({
        ...invitation,
        group_id: groupId,
        member_id: id,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['group_id', 'member_id'])
        .doUpdateSet(invitation)
        .where('group_member.status', '=', 'left'),
    )
    .execute();
  const members = await transaction
    .selectFrom('group_member')
    .select('member_id')
    .where('group_id', '=', groupId)
    .where('status', '<>', 'left')
    .execute();
  if (members.length > MAX_GROUP_SIZE) {
    throw new TRPCError({ code: 'BAD_REQUEST', message: GROUP_FULL_MESSAGE });
  }
}

async function enforceNewGroupLimit({
  transaction,
  memberId,
  now,
}: Omit<GroupScope, 'groupId'>): Promise<void> {
  const groups = await transaction
    .selectFrom('reading_group')
    .select('id')
    .where('created_by', '=', memberId)
    .where('created_at', '>', subHours(now, 24))
    .execute();
  if (groups.length >= MAX_NEW_GROUPS_PER_DAY) {
    throw new TRPCError({
      code: 'TOO_MANY_REQUESTS',
      message: `You can start ${MAX_NEW_GROUPS_PER_DAY} groups a day. Try again tomorrow.`,
    });
  }
}

export function createGroup(
  { database, clock }: ServerContext,
  memberId: string,
  request: NewGroup,
): Promise<{ groupId: string }> {
  const { requestId, schedule, inviteeIds, shouldRevealPrivateBook } = request;
  return database.transaction().execute(async (transaction) => {
    await lockWriter(transaction, memberId);
    const earlierAttempt = await transaction
      .selectFrom('reading_group')
      .select('id as groupId')
      .where('created_by', '=', memberId)
      .where('request_id', '=', requestId)
      .executeTakeFirst();
    if (earlierAttempt) {
      return earlierAttempt;
    }

    const now = clock.now();
    const bookId = await resolveBookId(transaction, request.bookId);
    await getPublicBook(transaction, bookId);
    await enforceNewGroupLimit({ transaction, memberId, now });
    await assertInvitable({ transaction, memberId, now }, inviteeIds);

    const { groupId } = await transaction
      .insertInto('room')
      .values({ id: sql`gen_random_uuid()`, book_id: bookId })
      .returning('id as groupId')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('reading_group')
      .values({
        id: groupId,
        created_by: memberId,
        request_id: requestId,
        starts_on: schedule.startsOn,
        finishes_on: schedule.finishesOn,
        created_at: now,
      })
      .execute();
    const scope = { transaction, memberId, groupId, now };
    await addGroupMember(scope, { bookId, shouldRevealPrivateBook });
    await insertInvitations(scope, inviteeIds);
    return { groupId };
  });
}

function runAsHost(
  { database, clock }: ServerContext,
  { memberId, groupId }: { memberId: string; groupId: string },
  changeGroup: (scope: GroupScope) => Promise<unknown>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // The host's own departure or suspension waits for this lock.
    await lockWriter(transaction, memberId);
    await getChannelViewer(transaction, memberId, {
      kind: 'group',
      id: groupId,
    });
    if ((await findHostId(transaction, groupId)) !== memberId) {
      throw new TRPCError({
        code: 'FORBIDDEN',
        message: "Only the group's host can do that.",
      });
    }
    await changeGroup({ transaction, memberId, groupId, now: clock.now() });
  });
}

export function inviteToGroup(
  context: ServerContext,
  memberId: string,
  { groupId, inviteeIds }: { groupId: string; inviteeIds: string[] },
): Promise<void> {
  return runAsHost(context, { memberId, groupId }, async (scope) => {
    await assertInvitable(scope, inviteeIds);
    const { bookId } = await lockGroup(scope);
    await getPublicBook(scope.transaction, bookId);
    await insertInvitations(scope, inviteeIds);
  });
}

/** Also withdraws an invitation. */
export function removeGroupMember(
  context: ServerContext,
  hostId: string,
  { groupId, memberId }: { groupId: string; memberId: string },
): Promise<void> {
  return runAsHost(context, { memberId: hostId, groupId }, (scope) =>
    endMembership({ ...scope, memberId }),
  );
}

/** The host cannot see these members, and so cannot name them. */
export function removeHiddenGroupMembers(
  context: ServerContext,
  hostId: string,
  groupId: string,
): Promise<void> {
  return runAsHost(context, { memberId: hostId, groupId }, async (scope) => {
    const memberIds = await listHiddenMemberIds(
      scope.transaction,
      hostId,
      groupId,
    );
    for (const memberId of memberIds) {
      await endMembership({ ...scope, memberId });
    }
  });
}

export function setGroupSchedule(
  context: ServerContext,
  memberId: string,
  { groupId, schedule }: { groupId: string; schedule: Schedule },
): Promise<void> {
  return runAsHost(context, { memberId, groupId }, ({ transaction }) =>
    transaction
      .updateTable('reading_group')
      .set({ starts_on: schedule.startsOn, finishes_on: schedule.finishesOn })
      .where('id', '=', groupId)
      .execute(),
  );
}
