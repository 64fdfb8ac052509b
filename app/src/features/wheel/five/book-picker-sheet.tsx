import type { Book } from '@book-lovers/core/books/book';
import { canFillFiveSlot } from '@book-lovers/core/wheel/five';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { Button } from '../../../ui/controls/button';
import { SearchField } from '../../../ui/forms/search-field';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/controls/text';
import { useWheel } from '../../../state/wheel/use-wheel';
import { useBookMatches } from '../../../state/catalogue/use-book-matches';

const MAX_ITEM_COUNT = 30;

function isCandidate(entry: WheelEntry): boolean {
  return entry.fiveSlot === null && canFillFiveSlot(entry);
}

function getEntryBook(entry: WheelEntry): Book {
  return entry.book;
}

interface BookPickerSheetProps {
  title: string;
  /** The slot that a newly added book takes. */
  slot: number | undefined;
  footer: ReactNode;
  onPick: (entryId: string) => void;
  onClose: () => void;
}

/** Lists the member's books that can join the five, best rated first. */
export function BookPickerSheet({
  slot,
  onPick,
  ...sheetProps
}: BookPickerSheetProps): ReactNode {
  const navigation = useNavigation();
  const { reading, shelf } = useWheel();
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () =>
      [...reading, ...shelf]
        .filter(isCandidate)
        .sort((first, second) => (second.rating ?? 0) - (first.rating ?? 0)),
    [reading, shelf],
  );
  const items = useBookMatches(candidates, query, getEntryBook);

  function openAddBook(): void {
    sheetProps.onClose();
    navigation.navigate('AddBook', { target: 'shelf', fiveSlot: slot });
  }

  return (
    <Sheet {...sheetProps}>
      {candidates.length > 0 && (
        <SearchField
          label="Search your books"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {items.length === 0 && (
        <>
          <Text color="textMuted">
            No book to choose here. Your five comes from your shelf and what
            you&apos;re reading, except private books.
          </Text>
          <Button
            label="Add a book you've read"
            variant="secondary"
            onPress={openAddBook}
          />
        </>
      )}
      <View>
        {items.slice(0, MAX_ITEM_COUNT).map(({ id, book }) => (
          <BookRow key={id} book={book} onPress={() => onPick(id)} />
        ))}
      </View>
      {items.length > MAX_ITEM_COUNT && (
        <Text variant="caption" color="textMuted" align="center">
          Search to find the rest.
        </Text>
      )}
    </Sheet>
  );
}
