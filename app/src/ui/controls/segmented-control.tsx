import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { Touchable } from './touchable';

/** The segments share one row, where larger text would break inside a word. */
const MAX_LABEL_SCALE = 1.4;

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.surface },
}));

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
