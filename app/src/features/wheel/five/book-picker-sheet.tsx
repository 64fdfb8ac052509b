import { canFillFiveSlot } from '@book-lovers/core/wheel/five';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { Button } from '../../../ui/controls/button';
import { SearchField } from '../../../ui/forms/search-field';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/controls/text';
import { useWheel } from '../../../state/wheel/use-wheel';
import { buildListItems } from '../view/list/list-items';

const MAX_ITEM_COUNT = 30;

function isCandidate(entry: WheelEntry): boolean {
  return entry.fiveSlot === null && canFillFiveSlot(entry);
}

interface BookPickerSheetProps {
  title: string;
  footer: ReactNode;
  onPick: (entryId: string) => void;
  onClose: () => void;
}

/** Lists the member's books that can join the five. */
export function BookPickerSheet({
  onPick,
  ...sheetProps
}: BookPickerSheetProps): ReactNode {
  const navigation = useNavigation();
  const wheel = useWheel();
  const [query, setQuery] = useState('');
  const reading = wheel.reading.filter(isCandidate);
  const shelf = wheel.shelf.filter(isCandidate);
  const items = buildListItems(
    { ...wheel, reading, shelf, pile: [], five: [] },
    query,
  );

  function openAddBook(): void {
    sheetProps.onClose();
    navigation.navigate('AddBook', { target: 'shelf' });
  }

  return (
    <Sheet {...sheetProps}>
      {reading.length + shelf.length > 0 && (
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
        {items
          .slice(0, MAX_ITEM_COUNT)
          .map((item) =>
            item.type === 'heading' ? (
              <SectionHeading key={item.key} title={item.title} />
            ) : (
              <BookRow
                key={item.key}
                book={item.entry.book}
                onPress={() => onPick(item.entry.id)}
              />
            ),
          )}
      </View>
      {items.length > MAX_ITEM_COUNT && (
        <Text variant="caption" color="textMuted" align="center">
          Search to find the rest.
        </Text>
      )}
    </Sheet>
  );
}
