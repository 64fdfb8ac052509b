import { expect, test } from 'vitest';
import {
  fetchInviteCode,
  readInviterId,
} from '../../../../test/support/sign-in-helpers';
import { blockMember } from '../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../test/support/test-server';

const server = await startSharedServer();

async function acceptInvite(member, inviter) {
  const inviteCode = await fetchInviteCode(inviter);
  return member.api.members.acceptInvite.mutate({ inviteCode });
}

test('an accepted invite identifies its owner', async () => {
  const member = await server.createMember();
  const inviter = await server.createMember();

  expect(await acceptInvite(member, inviter)).toEqual({
    inviterId: inviter.id,
  });
});

test('only the first inviter is recorded', async () => {
  const member = await server.createMember();
  const firstInviter = await server.createMember();

  await acceptInvite(member, firstInviter);
  await acceptInvite(member, await server.createMember());

  expect(await readInviterId(server, member.email)).toBe(firstInviter.id);
});

test("a member's own invite is refused", async () => {
  const member = await server.createMember();

  await expect(acceptInvite(member, member)).rejects.toThrow(
    "That's your own invite.",
  );
});

test("a blocker's invite looks unknown to the blocked member", async () => {
  const member = await server.createMember();
  const inviter = await server.createMember();
  await blockMember(inviter, member);

  await expect(acceptInvite(member, inviter)).rejects.toThrow(
    "That invite doesn't work.",
  );
});

test("opening the invite of one's own invitee records no inviter", async () => {
  const founder = await server.createMember();
  const friend = await server.createMember();
  await acceptInvite(friend, founder);

  await acceptInvite(founder, friend);

  expect(await readInviterId(server, founder.email)).toBeNull();
});
