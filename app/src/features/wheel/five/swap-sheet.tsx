import type { Refusal } from '@book-lovers/core/wheel/refusals';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { Icon } from '../../../ui/controls/icon';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/controls/text';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useWheel } from '../../../state/wheel/use-wheel';

interface SwapSheetProps {
  /** The entry that joins the five. */
  entry: WheelEntry;
  onClose: () => void;
}

export function SwapSheet({ entry, onClose }: SwapSheetProps): ReactNode {
  const { five } = useWheel();
  const submitChange = useSubmitChange();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function replaceEntry(replacedEntryId: string): Promise<void> {
    const isSaved = await submitChange(
      { type: 'addToFive', entryId: entry.id, replacedEntryId },
      { onRefusal: setRefusal },
    );
    if (isSaved) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Swap with which?"
      onClose={onClose}
      footer={
        refusal !== null && <Notice tone="error" message={refusal.message} />
      }
    >
      <Text color="textMuted" numberOfLines={3}>
        Your five is full. Choose the book that makes way for {entry.book.title}
        .
      </Text>
      <View>
        {five
          .filter((slotEntry) => slotEntry !== null)
          .map(({ id, book, fiveSlot }) => (
            <BookRow
              key={id}
              book={book}
              aria-label={`Slot ${fiveSlot}: ${book.title}`}
              trailing={<Icon glyph={ArrowLeftRight} size={20} color="gold" />}
              onPress={() => void replaceEntry(id)}
            />
          ))}
      </View>
    </Sheet>
  );
}
