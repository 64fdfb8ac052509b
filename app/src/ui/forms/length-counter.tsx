import { formatNumber } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { Text } from '../controls/text';

interface LengthCounterProps {
  length: number;
  maxLength: number;
}

export function LengthCounter({
  length,
  maxLength,
}: LengthCounterProps): ReactNode {
  return (
    <Text
      variant="caption"
      align="right"
      color={length > maxLength ? 'danger' : 'textMuted'}
    >
      {formatNumber(length)} / {formatNumber(maxLength)}
    </Text>
  );
}
