import type { Book } from '@book-lovers/core/books/book';
import { REFUSALS } from '@book-lovers/core/wheel/change-result';
import { formatFinishDate } from '../../../components/wheel-labels';
import type {
  EntryState,
  PublicEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Text } from '../../../ui/controls/text';
import { useShowToast } from '../../../ui/overlays/toast';
import { BookReaders } from '../entry-card/book-readers';
import { EntryNote } from '../entry-card/entry-note';
import { FlipCard } from '../entry-card/flip-card';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';

function describeState(state: EntryState): string {
  return state === 'reading' ? 'They are reading this' : `On their ${state}`;
}

interface TakeButtonProps {
  book: Book;
  onTaken: () => void;
}

function TakeButton({ book, onTaken }: TakeButtonProps): ReactNode {
  const { addBook } = useWheelActions();
  const findEntry = useFindEntry();
  const showToast = useShowToast();
  const [isAdding, setIsAdding] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function takeBook(): Promise<void> {
    setIsAdding(true);
    const result = await addBook({ book, state: 'pile' });
    setIsAdding(false);
    setRefusal(result.refusal);
    if (result.refusal === null) {
      onTaken();
      showToast({ message: 'Added to the end of your pile' });
    }
  }

  if (!isAdding && findEntry(book)) {
    return <Notice icon={Check} message={REFUSALS.alreadyOnWheel} />;
  }
  return (
    <>
      <Button
        label="Take to my pile"
        icon={Plus}
        isBusy={isAdding}
        onPress={() => void takeBook()}
      />
      {refusal !== null && <Notice tone="error" message={refusal} />}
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
  const { book, state, note } = entry;
  const details = [
    state === 'shelf' && `Finished ${formatFinishDate(entry.finishedOn)}`,
    entry.fiveSlot !== null && 'One of their five',
  ].filter(Boolean);

  return (
    <FlipCard book={book} originRect={originRect} onClose={onClose}>
      <View>
        <Text variant="overline" color={state === 'reading' ? 'danger' : state}>
          {describeState(state)}
        </Text>
        {details.length > 0 && (
          <Text variant="prose">{details.join('\n')}</Text>
        )}
      </View>
      {note ? <EntryNote note={note} caption={`${ownerName}'s note`} /> : null}
      <BookReaders bookId={book.id} onNavigate={onClose} />
      <TakeButton book={book} onTaken={onClose} />
    </FlipCard>
  );
}
