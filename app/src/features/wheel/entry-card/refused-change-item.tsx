import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getTypedNote,
  type QueuedChange,
} from '../../../data/wheel/queued-change';
import { useDevices } from '../../../devices/devices-context';
import { Button } from '../../../ui/controls/button';
import { ListRow } from '../../../ui/controls/list-row';
import { Notice } from '../../../ui/layout/notice';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { useActionRunner } from '../../../state/wheel/use-action-runner';
import { useWheelEntry } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { EntryNote } from './entry-note';

const CHANGE_LABELS: Record<WheelChange['type'], string> = {
  addBook: 'Add book',
  startReading: 'Start reading',
  readAgain: 'Read again',
  markRead: 'Mark read',
  moveToPile: 'Move to pile',
  setNote: 'Edit note',
  setDates: 'Edit dates',
  setPrivacy: 'Change privacy',
  setProgress: 'Set your place',
  reorderPile: 'Reorder the pile',
  keepOnPile: 'Keep',
  keepAllOnPile: 'Keep all the rest',
  removeEntry: 'Remove',
  restoreEntry: 'Undo',
  addToFive: 'Add to five',
  removeFromFive: 'Take out of five',
};

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export function RefusedChangeItem({
  queued,
}: {
  queued: QueuedChange;
}): ReactNode {
  const { change } = queued;
  const { sharing } = useDevices();
  const { setNote, dismissRefusal } = useWheelActions();
  const { refusal, setRefusal, runAction } = useActionRunner();
  const entry = useWheelEntry('entryId' in change ? change.entryId : null);
  const note = getTypedNote(change);
  const copyNote = useMutation({
    mutationFn: (text: string) => sharing.copyText(text),
    onError: () =>
      setRefusal("That couldn't be copied. Select the text instead."),
  });

  function dismissChange(): void {
    runAction(dismissRefusal(change.id));
  }

  function saveNote(): void {
    if (entry && note !== null) {
      const isNoteShared = change.type === 'setNote' && change.isNoteShared;
      runAction(setNote(entry, { note, isNoteShared }), dismissChange);
    }
  }

  return (
    <ListRow>
      <Text variant="overline" color="textMuted">
        {CHANGE_LABELS[change.type]}
      </Text>
      <Text variant="name" numberOfLines={2}>
        {queued.bookTitle ?? 'Your pile'}
      </Text>
      <View style={styles.details}>
        <Text color="danger">{queued.refusal}</Text>
        {note !== null && <EntryNote note={note} caption="Your unsaved note" />}
        {note !== null && entry?.note ? (
          <EntryNote note={entry.note} caption="On the book now" />
        ) : null}
        {refusal !== null && <Notice tone="error" message={refusal} />}
        <View style={styles.buttons}>
          {note !== null && entry && (
            <Button
              label="Use the unsaved note"
              variant="secondary"
              isCompact
              onPress={saveNote}
            />
          )}
          {note !== null && (
            <Button
              label={copyNote.isSuccess ? 'Copied' : 'Copy it'}
              variant="secondary"
              isCompact
              onPress={() => copyNote.mutate(note)}
            />
          )}
          <Button
            label={note === null ? 'Dismiss' : 'Discard it'}
            variant={note === null ? 'secondary' : 'danger'}
            isCompact
            onPress={dismissChange}
          />
        </View>
      </View>
    </ListRow>
  );
}
