export function createMembersExamples({ email, text }) {
  return {
    'members.acceptInvite': { inviteCode: 'ABCD2345' },
    'members.acceptTerms': {},
    'members.requestEmailChange': { email },
    'members.confirmEmailChange': { email, code: '12345678' },
    'members.getCurrentMember': {},
    'members.resetInviteCode': {},
    'members.sendFeedback': { id: crypto.randomUUID(), body: text },
    'members.updatePrivacy': {
      allowsNewConversations: true,
      showsRatings: true,
      isDiscoverable: true,
    },
    'members.updateProfile': { displayName: text, bio: text },
    'members.deleteAccount': {
      shouldEraseRoomMessages: true,
      mayLeaveNoAdmin: true,
    },
  };
}
