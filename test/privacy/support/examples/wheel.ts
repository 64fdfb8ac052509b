import { randomUUID } from 'node:crypto';
import { createChange } from '../../../support/wheel-helpers';

function listWheelChanges({ entryId, bookId, isbn13, text }) {
  const book = {
    title: text,
    authors: [text],
    isbn13,
    year: 1999,
    workKey: 'key',
  };
  const fields = {
    state: 'pile',
    pilePosition: 1,
    startedOn: '2020-01',
    finishedOn: '2020-02-03',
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
      type: 'restoreEntry',
      entryId: randomUUID(),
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
