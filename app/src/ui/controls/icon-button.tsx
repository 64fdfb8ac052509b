import type { ReactNode } from 'react';
import { Icon, type IconGlyph } from './icon';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  type ColorName,
} from '../theme';
import { Touchable } from './touchable';

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  filled: { backgroundColor: colors.text },
}));

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  size = MIN_TOUCH_SIZE,
  isFilled,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        isFilled && styles.filled,
      ]}
    >
      <Icon
        glyph={icon}
        size={size / 2}
        color={isFilled ? 'background' : color}
      />
    </Touchable>
  );
}
