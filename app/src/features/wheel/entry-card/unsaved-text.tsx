import { COMBINED_TEXT_SEPARATOR } from '@book-lovers/core/wheel/entry-schemas';
import type {
  ChangeInput,
  WheelChange,
} from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { useDevices } from '../../../devices/devices-context';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { SPACING } from '../../../ui/theme';
import { EntryNote } from './entry-note';

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

/** Saves `text` over the entry's own. It is shown only if neither text was hidden. */
function createTextInput(
  change: WheelChange,
  entry: WheelEntry,
  text: string,
): ChangeInput {
  if (change.type === 'setReview') {
    return {
      type: 'setReview',
      entryId: entry.id,
      review: text,
      isReviewShared: change.isReviewShared && entry.isReviewShared,
      isReviewSpoiler: change.isReviewSpoiler || entry.isReviewSpoiler,
      expectedReview: entry.review,
      wasShared: entry.isReviewShared,
    };
  }
  return {
    type: 'setNote',
    entryId: entry.id,
    note: text,
    isNoteShared:
      change.type === 'setNote' && change.isNoteShared && entry.isNoteShared,
    expectedNote: entry.note,
    wasShared: entry.isNoteShared,
  };
}

interface UnsavedTextProps {
  change: WheelChange;
  /** The note or review in `change`. */
  text: string;
  /** Undefined if the book has left the wheel. */
  entry: WheelEntry | undefined;
  onResolved: () => void;
}

/** A refused note or review beside the entry's own, with the ways to resolve the two. */
export function UnsavedText({
  change,
  text,
  entry,
  onResolved,
}: UnsavedTextProps): ReactNode {
  const { sharing } = useDevices();
  const { submitChange, refusal } = useInlineSubmit();
  const copyText = useMutation({ mutationFn: () => sharing.copyText(text) });
  const field = change.type === 'setReview' ? 'review' : 'note';
  const currentText = entry?.[field] ?? null;

  function saveText(newText: string): void {
    if (entry) {
      void submitChange(createTextInput(change, entry, newText), {
        onSaved: onResolved,
      });
    }
  }

  const choices = [
    currentText !== null && {
      label: 'Keep both',
      onPress: () => saveText(currentText + COMBINED_TEXT_SEPARATOR + text),
    },
    entry !== undefined && {
      label: `Use the unsaved ${field}`,
      onPress: () => saveText(text),
    },
    {
      label: copyText.isSuccess ? 'Copied' : 'Copy it',
      onPress: copyText.mutate,
    },
  ];

  return (
    <>
      <EntryNote note={text} caption={`Your unsaved ${field}`} />
      {currentText !== null && (
        <EntryNote note={currentText} caption="On the book now" />
      )}
      <InlineRefusal refusal={refusal} />
      {copyText.isError && (
        <Notice
          tone="error"
          message="That couldn't be copied. Select the text instead."
        />
      )}
      <View style={styles.buttons}>
        {choices.map(
          (choice, index) =>
            choice && (
              <Button key={index} {...choice} variant="secondary" isCompact />
            ),
        )}
        <Button
          label="Discard it"
          variant="danger"
          isCompact
          onPress={onResolved}
        />
      </View>
    </>
  );
}
