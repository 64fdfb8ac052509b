import { formatCount, formatNumber } from '@book-lovers/core/text/format-count';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../ui/controls/text';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type ColorName,
} from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/touchable';
import {
  countSectionEntries,
  getRimRange,
  type WheelContents,
} from '../wheel-contents';

const MAX_FONT_SCALE = 1.3;

const useStyles = createStylesHook((colors) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  count: { fontWeight: '400' },
  divider: { width: 1, height: 20, backgroundColor: colors.border },
}));

interface JumpButtonProps {
  label: string;
  hint: string;
  color: ColorName;
  bookCount?: number;
  onPress: () => void;
}

function JumpButton({
  label,
  hint,
  color,
  bookCount,
  onPress,
}: JumpButtonProps): ReactNode {
  const styles = useStyles();
  const hasCount = bookCount !== undefined;
  const textProps = {
    variant: 'label',
    color,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      aria-label={
        hasCount ? `${label}, ${formatCount(bookCount, 'book')}` : label
      }
      accessibilityHint={hint}
      disabled={bookCount === 0}
      onPress={onPress}
      style={styles.button}
    >
      <Text {...textProps} align="center">
        {label}
        {hasCount && (
          <Text
            {...textProps}
            style={styles.count}
          >{` ${formatNumber(bookCount)}`}</Text>
        )}
      </Text>
    </Touchable>
  );
}

interface JumpButtonsProps {
  contents: WheelContents;
  onJump: (rimIndex: number) => void;
}

/** Jumps to the two ends and the middle of the scrubber's track. */
export const JumpButtons = memo(function JumpButtons({
  contents,
  onJump,
}: JumpButtonsProps): ReactNode {
  const styles = useStyles();
  const { min, max } = getRimRange(contents);
  return (
    <View style={styles.bar}>
      <JumpButton
        label="Shelf"
        hint="Turns to the oldest book on the shelf"
        color="shelf"
        bookCount={countSectionEntries(contents, 'shelf')}
        onPress={() => onJump(min)}
      />
      <View style={styles.divider} />
      <JumpButton
        label="Now"
        hint="Turns to where the shelf meets the pile"
        color="text"
        onPress={() => onJump(0)}
      />
      <View style={styles.divider} />
      <JumpButton
        label="Pile"
        hint="Turns to the last book on the pile"
        color="pile"
        bookCount={countSectionEntries(contents, 'pile')}
        onPress={() => onJump(max)}
      />
    </View>
  );
});
