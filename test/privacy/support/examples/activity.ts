export function createActivityExamples({ memberId, text }) {
  return {
    'activity.searchMembers': { query: text },
    'activity.canFollowMember': { memberId },
    'activity.followMember': { memberId },
    'activity.listFollowedMembers': {},
    'activity.getInviter': {},
    'activity.listInvitees': {},
    'activity.listActivity': {
      cursor: { occurredAt: '2999-01-01T00:00:00.000Z', key: 'reply' },
    },
    'activity.hasUnseenActivity': {},
    'activity.markActivitySeen': { seenAt: '2026-01-01T00:00:00.000Z' },
    'activity.unfollowMember': { memberId },
  };
}
