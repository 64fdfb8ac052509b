import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cover, COVER_ASPECT_RATIO } from '../../../ui/cover/cover';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { Icon } from '../../../ui/controls/icon';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';

const FRAME_BORDER = 2;
const FRAME_PADDING = 3;

const useStyles = createStylesHook((colors) => ({
  frame: {
    marginBottom: SPACING.sm,
    padding: FRAME_PADDING,
    borderWidth: FRAME_BORDER,
    borderColor: colors.gold,
    borderRadius: 5,
    backgroundColor: colors.surface,
  },
  emptyFrame: { borderStyle: 'dashed' },
  placeholder: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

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
  const styles = useStyles();
  const label = `Slot ${slot}: ${entry?.book.title ?? 'empty'}`;
  return (
    <Touchable
      aria-label={isPending ? `${label}, pending` : label}
      onPress={onPress}
      style={{ width }}
    >
      <View style={[styles.frame, !entry && styles.emptyFrame]}>
        {entry ? (
          <Cover
            book={entry.book}
            width={width - 2 * (FRAME_BORDER + FRAME_PADDING)}
          />
        ) : (
          <View style={styles.placeholder}>
            <Icon glyph={Plus} size={26} color="gold" />
          </View>
        )}
      </View>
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
