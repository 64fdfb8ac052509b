export function createPeopleExamples({ memberId, bookId }) {
  return {
    'people.getCommonBooks': { memberId },
    'people.getMemberWheel': { memberId },
    'people.listMatches': {
      order: 'closestTaste',
      cursor: { score: 99, memberId },
    },
    'people.listReaders': { bookId },
  };
}
