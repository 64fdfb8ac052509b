import type { Book } from '@book-lovers/core/books/book';
import { REFUSAL_MESSAGES } from '@book-lovers/core/wheel/refusals';
import type {
  EntryState,
  PublicEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { TextFold } from '../../../components/folded-text';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { Stars } from '../../../components/stars';
import {
  formatFinishDate,
  STATE_COLORS,
} from '../../../components/wheel-labels';
import { useDevices } from '../../../devices/devices-context';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { BookReaders } from '../entry-card/book-readers';
import { CardStatus } from '../entry-card/card-status';
import { EntryNote } from '../entry-card/entry-note';
import { FlipCard } from '../entry-card/flip-card';

const styles = StyleSheet.create({ stars: { alignItems: 'center' } });

function describeState(state: EntryState): string {
  return state === 'reading' ? 'They are reading this' : `On their ${state}`;
}

interface TakeButtonProps {
  book: Book;
  onTaken: () => void;
}

function TakeButton({ book, onTaken }: TakeButtonProps): ReactNode {
  const { createUuid } = useDevices();
  const { submitChange, refusal } = useInlineSubmit();
  const findEntry = useFindEntry();
  const [isAdding, setIsAdding] = useState(false);

  async function takeBook(): Promise<void> {
    setIsAdding(true);
    await submitChange(
      { type: 'addBook', entryId: createUuid(), book, state: 'pile' },
      { confirmation: 'Added to the end of your pile', onSaved: onTaken },
    );
    setIsAdding(false);
  }

  if (!isAdding && findEntry(book)) {
    return <Notice icon={Check} message={REFUSAL_MESSAGES.alreadyOnWheel} />;
  }
  return (
    <>
      <Button
        label="Take to my pile"
        icon={Plus}
        isBusy={isAdding}
        onPress={() => void takeBook()}
      />
      <InlineRefusal refusal={refusal} />
    </>
  );
}

interface MemberEntryCardProps {
  entry: PublicEntry;
  ownerName: string;
  originRect?: LayoutRectangle;
  onClose: () => void;
}

/** The back of a book on another member's wheel. Open while mounted. */
export function MemberEntryCard({
  entry,
  ownerName,
  originRect,
  onClose,
}: MemberEntryCardProps): ReactNode {
  const { book, state, rating, note, review } = entry;
  const lines = [
    state === 'shelf' && `Finished ${formatFinishDate(entry.finishedOn)}`,
    entry.fiveSlot !== null && 'One of their five',
  ].filter((line) => line !== false);

  return (
    <FlipCard book={book} originRect={originRect} onClose={onClose}>
      <CardStatus
        label={describeState(state)}
        color={STATE_COLORS[state]}
        lines={lines}
      />
      {rating !== null && (
        <View style={styles.stars}>
          <Stars rating={rating} size={20} />
        </View>
      )}
      {note !== null && (
        <TextFold book={book} text={note}>
          <EntryNote note={note} caption={`${ownerName}'s note`} />
        </TextFold>
      )}
      {review !== null && (
        <TextFold book={book} text={review} isSpoiler={entry.isReviewSpoiler}>
          <EntryNote note={review} caption={`${ownerName}'s review`} />
        </TextFold>
      )}
      <BookReaders bookId={book.id} onNavigate={onClose} />
      <TakeButton book={book} onTaken={onClose} />
    </FlipCard>
  );
}
