import { FIVE_SLOT_COUNT } from '@book-lovers/core/limits';
import type { Refusal } from '@book-lovers/core/wheel/refusals';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import { useState, type ReactNode } from 'react';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useWheel, useWheelEntry } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/controls/text';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { Notice } from '../../../ui/layout/notice';
import { BookPickerSheet } from './book-picker-sheet';
import { SwapSheet } from './swap-sheet';

const SLOT_OPTIONS = Array.from({ length: FIVE_SLOT_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface SlotSheetProps {
  /** Without one, the book takes the first empty slot or asks for a swap. */
  slot?: number;
  onClose: () => void;
}

/** Fills, replaces, moves or empties a slot of the five. */
export function SlotSheet({ slot, onClose }: SlotSheetProps): ReactNode {
  const { five } = useWheel();
  const submitChange = useSubmitChange();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [swapEntryId, setSwapEntryId] = useState<string | null>(null);
  const swapEntry = useWheelEntry(swapEntryId);
  const slotEntry = slot === undefined ? null : five[slot - 1];

  async function saveChange(
    change: ChangeInput,
    confirmation?: string,
  ): Promise<void> {
    if (await submitChange(change, { confirmation, onRefusal: setRefusal })) {
      onClose();
    }
  }

  function pickBook(entryId: string): void {
    if (!slotEntry && !five.includes(null)) {
      setSwapEntryId(entryId);
      return;
    }
    void saveChange({
      type: 'addToFive',
      entryId,
      preferredSlot: slot,
      replacedEntryId: slotEntry?.id,
    });
  }

  if (swapEntry) {
    return <SwapSheet entry={swapEntry} onClose={onClose} />;
  }
  const slotActions = slotEntry && (
    <>
      <Text variant="overline" color="textMuted">
        Or move it to slot
      </Text>
      <SegmentedControl
        label="Move to slot"
        options={SLOT_OPTIONS}
        value={slotEntry.fiveSlot}
        onChange={(newSlot) =>
          void saveChange({
            type: 'moveInFive',
            entryId: slotEntry.id,
            slot: newSlot,
          })
        }
      />
      <Button
        label="Take out of five"
        variant="plain"
        isCompact
        onPress={() =>
          void saveChange(
            { type: 'removeFromFive', entryId: slotEntry.id },
            'Taken out of your five',
          )
        }
      />
    </>
  );
  return (
    <BookPickerSheet
      title={
        slotEntry
          ? `Replace ${shortenTitle(slotEntry.book.title)}`
          : 'Choose a book'
      }
      slot={slot ?? (five.includes(null) ? five.indexOf(null) + 1 : undefined)}
      onPick={pickBook}
      onClose={onClose}
      footer={
        <>
          {refusal && <Notice tone="error" message={refusal.message} />}
          {slotActions}
        </>
      }
    />
  );
}
