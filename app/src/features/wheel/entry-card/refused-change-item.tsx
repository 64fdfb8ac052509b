import {
  createRefusal,
  isPrivacyOverride,
  type Refusal,
} from '@book-lovers/core/wheel/refusals';
import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineRefusal } from '../../../components/inline-refusal';
import {
  getTypedText,
  type QueuedChange,
} from '../../../data/wheel/queued-change';
import {
  useDismissRefusal,
  useWheelEntry,
} from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { RefusalWithCombine } from './combine-offer';
import { UnsavedText } from './unsaved-text';

const CHANGE_LABELS: Record<WheelChange['type'], string> = {
  addBook: 'Add book',
  editBook: 'Edit title and details',
  chooseBook: 'Not this book',
  separateBook: 'Not this book',
  combineEntries: 'Combine the two',
  dismissMergeNotice: 'Dismiss a notice',
  startReading: 'Start reading',
  readAgain: 'Read again',
  markRead: 'Mark read',
  stopReading: "Didn't finish",
  moveToPile: 'Move to pile',
  undoMove: 'Undo',
  setNote: 'Edit note',
  setReview: 'Edit review',
  setRating: 'Give stars',
  setTags: 'Edit tags',
  setDates: 'Edit dates',
  saveRead: 'Save a read',
  removeRead: 'Remove a read',
  setPrivacy: 'Change privacy',
  setProgress: 'Set your place',
  setPage: 'Set your place',
  reorderPile: 'Reorder the pile',
  keepOnPile: 'Keep',
  keepAllOnPile: 'Keep all the rest',
  removeEntry: 'Remove',
  restoreEntry: 'Put back',
  addToFive: 'Add to five',
  moveInFive: 'Reorder the five',
  removeFromFive: 'Take out of five',
};

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  dismissButton: { alignSelf: 'flex-start' },
});

/** True if the change took effect, but privately. */
export function wasKeptPrivate({ refusal }: QueuedChange): boolean {
  return refusal !== null && isPrivacyOverride(refusal);
}

export function RefusedChangeItem({
  queued,
}: {
  queued: QueuedChange;
}): ReactNode {
  const { change } = queued;
  const dismissRefusal = useDismissRefusal();
  const [dismissalError, setDismissalError] = useState<Refusal | null>(null);
  const entry = useWheelEntry('entryId' in change ? change.entryId : null);
  const refusal = createRefusal(
    queued.refusal ?? 'invalidChange',
    queued.duplicateEntryId,
  );
  const isSaved = wasKeptPrivate(queued);
  const unsavedText = isSaved ? null : getTypedText(change);

  function dismissChange(): void {
    void dismissRefusal(change.id).then(setDismissalError);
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
        {entry && refusal.duplicateEntryId !== null ? (
          <RefusalWithCombine
            entry={entry}
            refusal={refusal}
            onCombined={dismissChange}
          />
        ) : (
          <Text color={isSaved ? 'textMuted' : 'danger'}>
            {refusal.message}
          </Text>
        )}
        {unsavedText === null ? (
          <Button
            label="Dismiss"
            variant="secondary"
            isCompact
            onPress={dismissChange}
            style={styles.dismissButton}
          />
        ) : (
          <UnsavedText
            change={change}
            text={unsavedText}
            entry={entry}
            onResolved={dismissChange}
          />
        )}
        <InlineRefusal refusal={dismissalError} />
      </View>
    </ListRow>
  );
}
