import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { Icon } from '../../../ui/controls/icon';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/controls/text';
import { useActionRunner } from '../../../state/wheel/use-action-runner';
import { useWheel } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';

interface SwapSheetProps {
  /** The entry that joins the five. */
  entry: WheelEntry;
  onClose: () => void;
}

export function SwapSheet({ entry, onClose }: SwapSheetProps): ReactNode {
  const { five } = useWheel();
  const { addToFive } = useWheelActions();
  const { refusal, runAction } = useActionRunner();

  return (
    <Sheet
      title="Swap with which?"
      onClose={onClose}
      footer={refusal !== null && <Notice tone="error" message={refusal} />}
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
              onPress={() =>
                runAction(addToFive(entry.id, { replacedEntryId: id }), onClose)
              }
            />
          ))}
      </View>
    </Sheet>
  );
}
