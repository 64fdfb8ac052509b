import { expect, test } from 'vitest';
import {
  createGroup,
  suspendMember,
} from '../../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';

const server = await startSharedServer();

test.each([
  ['suspension', (member) => suspendMember(server, member)],
  [
    'deletion',
    (member) =>
      member.api.members.deleteAccount.mutate({
        shouldEraseRoomMessages: false,
      }),
  ],
])(
  "after the creator's %s, the next host can renew an invitation",
  async (_name, removeMember) => {
    const { ada, ben, cleo, groupId } = await createGroup(server);
    await removeMember(ada);
    expect(await ben.api.chat.getGroup.query({ groupId })).toMatchObject({
      isHost: true,
      invitees: [],
    });

    await ben.api.chat.inviteToGroup.mutate({ groupId, inviteeIds: [cleo.id] });

    expect(await cleo.api.chat.listGroups.query({})).toMatchObject([
      { inviter: { id: ben.id } },
    ]);
  },
);

test('the host can remove a member who has blocked them', async () => {
  const { ada, ben, groupId } = await createGroup(server);
  await ben.api.moderation.blockMember.mutate({ memberId: ada.id });
  expect(await ada.api.chat.getGroup.query({ groupId })).toMatchObject({
    hiddenMemberCount: 1,
  });

  await ada.api.chat.removeHiddenGroupMembers.mutate({ groupId });

  expect(await ben.api.chat.listGroups.query({})).toEqual([]);
});

test("nobody joins or is invited while the book's title is hidden", async () => {
  const { ada, cleo, bookId, groupId } = await createGroup(server);

  await server.context.database
    .updateTable('book')
    .set({ is_title_hidden: true })
    .where('id', '=', bookId)
    .execute();

  await expect(cleo.api.chat.joinGroup.mutate({ groupId })).rejects.toThrow(
    "You're not in this reading group.",
  );
  await expect(
    ada.api.chat.inviteToGroup.mutate({ groupId, inviteeIds: [cleo.id] }),
  ).rejects.toThrow("hidden this book's title");
});
