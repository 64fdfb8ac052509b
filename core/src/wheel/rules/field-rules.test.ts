import { beforeEach, expect, test } from 'vitest';
import { createWheelModel } from '../../../../test/support/wheel-model';

let wheel;
beforeEach(() => {
  wheel = createWheelModel();
  wheel.addBooks('shelf', ['A']);
});

function setNote(note, expectedNote) {
  return wheel.applyInput({
    type: 'setNote',
    entryId: 'A',
    note,
    expectedNote,
    isNoteShared: true,
  });
}

function setDates(dates) {
  return wheel.applyInput({ type: 'setDates', entryId: 'A', ...dates });
}

test('an edit does not overwrite a note that the member has not seen', () => {
  setNote('From the phone', null);

  expect(setNote('From the laptop', null)).toBe('noteChanged');
});

test('emptying a note deletes it and stops sharing it', () => {
  setNote('Lovely', null);

  setNote('', 'Lovely');

  expect(wheel.entries.get('A')).toMatchObject({
    note: null,
    isNoteShared: false,
  });
});

test('setting one date leaves the other unchanged', () => {
  setDates({ finishedOn: '2024-03-20' });

  setDates({ startedOn: '2024-02' });

  expect(wheel.entries.get('A').finishedOn).toBe('2024-03-20');
});

test('a finish before the start is refused', () => {
  expect(setDates({ startedOn: '2024-03-20', finishedOn: '2024-03-19' })).toBe(
    'finishBeforeStart',
  );
});

test('a finish month may contain the start day', () => {
  expect(
    setDates({ startedOn: '2024-03-20', finishedOn: '2024-03' }),
  ).toBeNull();
});

test('correcting a note does not show it again after another device hid it', () => {
  const edit = {
    type: 'setNote',
    entryId: 'A',
    expectedNote: 'Lovly',
    wasShared: true,
  };
  setNote('Lovly', null);
  wheel.applyInput({ ...edit, note: 'Lovly', isNoteShared: false });

  const refusal = wheel.applyInput({
    ...edit,
    note: 'Lovely',
    isNoteShared: true,
  });

  expect(refusal).toBe('noteKeptHidden');
  expect(wheel.entries.get('A')).toMatchObject({
    note: 'Lovely',
    isNoteShared: false,
  });
});

test('a note of 1,001 characters is refused', () => {
  expect(setNote('a'.repeat(1001), null)).toBe('noteTooLong');
});

test('an edit does not overwrite a review that the member has not seen', () => {
  const edit = {
    type: 'setReview',
    entryId: 'A',
    isReviewShared: false,
    expectedReview: null,
  };
  wheel.applyInput({ ...edit, review: 'From the phone' });

  expect(wheel.applyInput({ ...edit, review: 'From the laptop' })).toBe(
    'reviewChanged',
  );
});

test('tags that two devices add are both kept', () => {
  wheel.applyInput({ type: 'setTags', entryId: 'A', added: ['sea', 'gift'] });

  wheel.applyInput({
    type: 'setTags',
    entryId: 'A',
    added: ['sea', 'club'],
    removed: ['gift'],
  });

  expect(wheel.entries.get('A').tags).toEqual(['sea', 'club']);
});
