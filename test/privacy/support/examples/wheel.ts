import { randomUUID } from 'node:crypto';
import { createChange } from '../../../support/wheel-helpers';

function listWheelChanges({ entryId, bookId, isbn13, text }) {
  const book = {
    title: text,
    authors: [text],
    isbn13,
    year: 1999,
    workKey: 'key',
    series: text,
    seriesNumber: 2.5,
    pageCount: 300,
  };
  const read = {
    id: randomUUID(),
    startedOn: '2020-01',
    endedOn: '2020-02-03',
    outcome: 'finished',
  };
  const readingId = randomUUID();
  const restoredId = randomUUID();
  const fields = {
    state: 'pile',
    pilePosition: 1,
    reads: [read],
    rating: 4.5,
    review: text,
    isReviewShared: true,
    isReviewSpoiler: false,
    tags: [text],
    isBookPinned: false,
    progressPage: 3,
    fiveSlot: null,
    note: text,
    isNoteShared: true,
    isPrivate: false,
    progress: 1,
    addedAt: '2020-01-01T00:00:00.000Z',
    movedAt: '2020-01-01T00:00:00.000Z',
    lastPromptedAt: '2020-01-01T00:00:00.000Z',
  };
  return [
    {
      type: 'addBook',
      entryId: randomUUID(),
      book,
      state: 'shelf',
      finishedOn: '2020-02',
    },
    {
      type: 'addBook',
      entryId: randomUUID(),
      book: { id: bookId, title: text, authors: [] },
      state: 'reading',
    },
    {
      type: 'addBook',
      entryId: readingId,
      book: { title: text, authors: [] },
      state: 'reading',
      isSeparate: true,
    },
    {
      type: 'restoreEntry',
      entryId: restoredId,
      book: { title: randomUUID(), authors: [] },
      fields,
    },
    {
      type: 'setNote',
      entryId,
      note: text,
      isNoteShared: true,
      expectedNote: null,
    },
    {
      type: 'setDates',
      entryId,
      startedOn: '2020-01-02',
      finishedOn: '2020-02',
    },
    { type: 'setProgress', entryId, progress: 2 },
    { type: 'setPage', entryId: readingId, page: 20, pageCount: 300 },
    { type: 'setRating', entryId, rating: 3.5 },
    { type: 'setTags', entryId, added: [text], removed: [text] },
    { type: 'saveRead', entryId, read },
    {
      type: 'setReview',
      entryId,
      review: text,
      isReviewShared: true,
      expectedReview: null,
    },
    {
      type: 'editBook',
      entryId: readingId,
      book: { title: text, authors: [text] },
    },
    { type: 'combineEntries', entryId: restoredId, otherEntryId: readingId },
    { type: 'addToFive', entryId, preferredSlot: 2, replacedEntryId: entryId },
    { type: 'reorderPile', entryId, direction: 'later' },
  ].map((input) => createChange(input));
}

export function createWheelExamples(values) {
  return {
    'wheel.syncChanges': {
      cursor: null,
      localDate: '2026-06-15',
      changes: listWheelChanges(values),
      acknowledgedChangeIds: [randomUUID()],
    },
  };
}
