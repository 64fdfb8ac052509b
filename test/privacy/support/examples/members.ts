export function createMembersExamples({ text }) {
  return {
    'members.acceptInvite': { inviteCode: 'ABCD2345' },
    'members.getCurrentMember': {},
    'members.resetInviteCode': {},
    'members.sendFeedback': { body: text },
    'members.updatePrivacy': { allowsNewConversations: true },
    'members.updateProfile': { displayName: text, bio: text },
    'members.deleteAccount': { shouldEraseRoomMessages: true },
  };
}
