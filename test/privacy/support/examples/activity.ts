export function createActivityExamples({ memberId, text }) {
  return {
    'activity.searchMembers': { query: text },
    'activity.canFollowMember': { memberId },
    'activity.followMember': { memberId },
    'activity.listFollowedMembers': {},
    'activity.unfollowMember': { memberId },
  };
}
