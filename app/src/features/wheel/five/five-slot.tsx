import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { ReactNode } from 'react';
import { FiveFrame } from '../../../components/five-frame';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { shortenTitle } from '../../../ui/cover/cover-design';

interface FiveSlotProps {
  slot: number;
  entry: WheelEntry | null;
  isPending: boolean;
  width: number;
  onPress: () => void;
}

export function FiveSlot({
  slot,
  entry,
  isPending,
  width,
  onPress,
}: FiveSlotProps): ReactNode {
  const label = `Slot ${slot}: ${entry?.book.title ?? 'empty'}`;
  return (
    <Touchable
      aria-label={isPending ? `${label}, pending` : label}
      onPress={onPress}
      style={{ width }}
    >
      <FiveFrame book={entry?.book} width={width} />
      <Text
        variant="caption"
        color={entry ? 'text' : 'textMuted'}
        align="center"
        numberOfLines={2}
      >
        {entry ? shortenTitle(entry.book.title) : `Slot ${slot}`}
      </Text>
      {isPending && (
        <Text variant="caption" color="textMuted" align="center">
          pending
        </Text>
      )}
    </Touchable>
  );
}
