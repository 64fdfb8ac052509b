import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { Notice } from '../../../ui/layout/notice';
import { useActionRunner } from '../../../state/wheel/use-action-runner';
import { useWheel, useWheelEntry } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { BookPickerSheet } from './book-picker-sheet';
import { SwapSheet } from './swap-sheet';

interface SlotSheetProps {
  /** Without one, the book takes the first empty slot or asks for a swap. */
  slot?: number;
  onClose: () => void;
}

/** Fills, replaces or empties a slot of the five. */
export function SlotSheet({ slot, onClose }: SlotSheetProps): ReactNode {
  const { five } = useWheel();
  const { addToFive, removeFromFive } = useWheelActions();
  const { refusal, runAction } = useActionRunner();
  const [swapEntryId, setSwapEntryId] = useState<string | null>(null);
  const swapEntry = useWheelEntry(swapEntryId);
  const slotEntry = slot === undefined ? null : five[slot - 1];

  function pickBook(entryId: string): void {
    if (!slotEntry && !five.includes(null)) {
      setSwapEntryId(entryId);
      return;
    }
    const options = { preferredSlot: slot, replacedEntryId: slotEntry?.id };
    runAction(addToFive(entryId, options), onClose);
  }

  if (swapEntry) {
    return <SwapSheet entry={swapEntry} onClose={onClose} />;
  }
  return (
    <BookPickerSheet
      title={
        slotEntry
          ? `Replace ${shortenTitle(slotEntry.book.title)}`
          : 'Choose a book'
      }
      onPick={pickBook}
      onClose={onClose}
      footer={
        <>
          {refusal !== null && <Notice tone="error" message={refusal} />}
          {slotEntry && (
            <Button
              label="Take out of five"
              variant="secondary"
              onPress={() => runAction(removeFromFive(slotEntry.id), onClose)}
            />
          )}
        </>
      }
    />
  );
}
