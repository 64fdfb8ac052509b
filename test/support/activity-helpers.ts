import { randomUUID } from 'node:crypto';
import { describeLine } from '@book-lovers/core/activity/describe-line';
import { format } from 'date-fns/format';
import type { MemberClient } from '../../dev/member-client';
import type { ScratchServer } from '../../dev/scratch-server';
import { fetchInviteCode } from './sign-in-helpers';
import { addBook } from './wheel-helpers';

export function followMember(follower: MemberClient, followed: { id: string }) {
  return follower.api.activity.followMember.mutate({ memberId: followed.id });
}

export async function fetchFollowedNames({ api }: MemberClient) {
  const members = await api.activity.listFollowedMembers.query();
  return members.map(({ displayName }) => displayName);
}

export async function searchNames({ api }: MemberClient, query: string) {
  const members = await api.activity.searchMembers.query({ query });
  return members.map(({ displayName }) => displayName);
}

/** The first page of Activity as sentences, newest first. */
export async function fetchSentences({ api }: MemberClient) {
  const { items } = await api.activity.listActivity.query({});
  return items.map((line) =>
    describeLine(line)
      .map(({ text }) => text)
      .join(''),
  );
}

export async function createInvitee(
  server: ScratchServer,
  displayName: string,
  inviter: MemberClient,
) {
  const invitee = await server.createMember(displayName);
  await invitee.api.members.acceptInvite.mutate({
    inviteCode: await fetchInviteCode(inviter),
  });
  return invitee;
}

/** Shelves a book as finished today. */
export function finishBook(member: MemberClient, title: string, fields = {}) {
  const finishedOn = format(new Date(), 'yyyy-MM-dd');
  return addBook(member, title, 'shelf', { finishedOn, ...fields });
}

/** Starts a reading group, and returns its channel. */
export async function inviteToRead(
  host: MemberClient,
  invitee: MemberClient,
  bookId: string,
) {
  const { groupId } = await host.api.chat.createGroup.mutate({
    requestId: randomUUID(),
    bookId,
    schedule: { startsOn: null, finishesOn: null },
    inviteeIds: [invitee.id],
  });
  return { kind: 'group' as const, id: groupId };
}
