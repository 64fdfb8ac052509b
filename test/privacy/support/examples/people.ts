export function createPeopleExamples({ memberId, bookId }) {
  return {
    'people.dismissSuggestion': { bookId },
    'people.getBookPage': { bookKey: bookId },
    'people.getCommonBooks': { memberId },
    'people.getMemberWheel': { memberId },
    'people.getMemberWheelPreview': { memberId },
    'people.listCloseWanters': { bookId },
    'people.listMatches': {
      order: 'closestTaste',
      cursor: { score: 1e12, memberId },
    },
    'people.listOpinions': { bookId, cursor: 0 },
    'people.listOtherReaders': {},
    'people.listReaders': { bookId },
    'people.listSuggestions': {},
    'people.restoreSuggestion': { bookId },
  };
}
