import { MAX_PROGRESS } from '@book-lovers/core/wheel/wheel-entry';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/controls/icon';
import { ListRow } from '../../../ui/controls/list-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/controls/text';
import { createStylesHook } from '../../../ui/theme';

const useStyles = createStylesHook((colors) => ({
  meter: { flexDirection: 'row', gap: 2 },
  quarter: {
    width: 5,
    height: 16,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  filled: { backgroundColor: colors.shelf },
}));

/** Four bars, of which `quarterCount` are filled. Decorative. */
export function QuarterMeter({
  quarterCount,
}: {
  quarterCount: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: MAX_PROGRESS }, (_, index) => (
        <View
          key={index}
          style={[styles.quarter, index < quarterCount && styles.filled]}
        />
      ))}
    </View>
  );
}

interface QuarterSheetProps {
  title: string;
  description: string;
  /** One label for each count of quarters, from zero. */
  labels: string[];
  value: number;
  onChange: (quarterCount: number) => void;
  onClose: () => void;
}

/** Picks a point in a book: the member's progress, or the reach of a spoiler. */
export function QuarterSheet({
  title,
  description,
  labels,
  value,
  onChange,
  onClose,
}: QuarterSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{description}</Text>
      <View role="radiogroup" aria-label={title}>
        {labels.map((label, quarterCount) => (
          <ListRow
            key={label}
            role="radio"
            aria-checked={quarterCount === value}
            leading={<QuarterMeter quarterCount={quarterCount} />}
            trailing={
              quarterCount === value && <Icon glyph={Check} color="pile" />
            }
            onPress={() => {
              onChange(quarterCount);
              onClose();
            }}
          >
            <Text>{label}</Text>
          </ListRow>
        ))}
      </View>
    </Sheet>
  );
}
