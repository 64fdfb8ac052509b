import type { ChoiceSummary } from '@book-lovers/core/imports/row-choices';
import { SHORT_STATE_LABELS } from '../../../../components/wheel-labels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../ui/controls/icon';
import { Text } from '../../../../ui/controls/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/touchable';

const LABELS = { ...SHORT_STATE_LABELS, mixed: 'Mixed', none: 'Choose' };
const COLORS = {
  pile: 'pile',
  reading: 'text',
  shelf: 'shelf',
  stopped: 'text',
  mixed: 'text',
  none: 'textMuted',
} as const;

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
});

interface TargetButtonProps extends Pick<
  ChoiceSummary,
  'target' | 'isPrivate'
> {
  /** The title of the book or the group. */
  subject: string;
  onPress: () => void;
}

/** Shows the target and privacy of a row or a group, and opens their editor. */
export function TargetButton({
  subject,
  target,
  isPrivate,
  onPress,
}: TargetButtonProps): ReactNode {
  const label = LABELS[target ?? 'none'];
  const color = COLORS[target ?? 'none'];
  return (
    <Touchable
      aria-label={`${subject}: ${label}${isPrivate ? ', private' : ''}`}
      accessibilityHint="Changes where it goes and who sees it"
      onPress={onPress}
      style={styles.button}
    >
      {isPrivate && <Icon glyph={Lock} size={14} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Icon glyph={ChevronDown} size={16} color={color} />
    </Touchable>
  );
}
