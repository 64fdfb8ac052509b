import { formatCount } from '@book-lovers/core/text/format-count';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { EarlierOpinions } from '../../../components/earlier-opinions';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { formatReadDates } from '../../../components/wheel-labels';
import { useEntryRefusal } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { MenuRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { Notice } from '../../../ui/layout/notice';
import { SPACING } from '../../../ui/theme';
import { useBookReaders } from './book-readers';
import { DatesSheet } from './dates-sheet';
import { EntryRating } from './entry-record';
import { ReviewFields, useReviewForm } from './review-sheet';
import type { EditorProps } from './sheet-props';

const styles = StyleSheet.create({
  review: { minHeight: 72 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  doneButton: { flex: 1 },
});

interface FinishSheetProps extends EditorProps {
  /** The change that reverses "Mark read". */
  undoInput: ChangeInput | null;
}

/** Follows "Mark read", which has already taken effect. Everything here is optional. */
export function FinishSheet({
  entry,
  undoInput,
  onClose,
}: FinishSheetProps): ReactNode {
  const navigation = useNavigation();
  const form = useReviewForm(entry);
  const { submitChange, refusal } = useInlineSubmit();
  const serverRefusal = useEntryRefusal(entry.id);
  const isRefused = serverRefusal !== null && entry.state !== 'shelf';
  const [isEditingDates, setIsEditingDates] = useState(false);
  const bookId = entry.book.id;
  const readers = useBookReaders(bookId).data;
  const roomMemberCount = readers
    ? readers.reading.count + readers.shelf.count
    : 0;
  const dates = formatReadDates({
    startedOn: entry.startedOn,
    endedOn: entry.finishedOn,
    outcome: 'finished',
  });

  const footer = (
    <>
      {isRefused && <Notice tone="error" message={serverRefusal} />}
      <InlineRefusal refusal={form.refusal ?? refusal} />
      <View style={styles.buttons}>
        {undoInput && (
          <Button
            label="Undo"
            variant="secondary"
            onPress={() =>
              form.saveReview(
                () => void submitChange(undoInput, { onSaved: onClose }),
              )
            }
          />
        )}
        <Button
          label="Done"
          onPress={() => form.saveReview(onClose)}
          style={styles.doneButton}
        />
      </View>
    </>
  );

  return (
    <FormSheet
      title={isRefused ? 'Not saved' : 'Finished'}
      hasUnsavedText={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <BookRow
        book={entry.book}
        aria-label={`Edit dates, ${dates}`}
        trailing={<Icon glyph={PenLine} size={18} color="textMuted" />}
        onPress={() => setIsEditingDates(true)}
      >
        <Text variant="caption" color="shelf">
          {dates}
        </Text>
      </BookRow>
      <View>
        <EntryRating entry={entry} />
        <Text variant="caption" color="textMuted" align="center">
          {entry.rating === null
            ? 'How was it?'
            : 'Tap a star again for a half.'}
        </Text>
      </View>
      <ReviewFields
        form={form}
        placeholder="A line, while it's fresh"
        style={styles.review}
      />
      {bookId !== null && roomMemberCount > 0 && (
        <MenuRow
          label="Open room"
          description={`${formatCount(roomMemberCount, 'other reader is', 'other readers are')} in its room.`}
          icon={MessagesSquare}
          onPress={() =>
            form.saveReview(() => {
              onClose();
              navigation.navigate('Room', { bookId });
            })
          }
        />
      )}
      <EarlierOpinions
        bookId={bookId}
        onNavigate={() => form.saveReview(onClose)}
      />
      {isEditingDates && (
        <DatesSheet entry={entry} onClose={() => setIsEditingDates(false)} />
      )}
    </FormSheet>
  );
}
