import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COVER_ASPECT_RATIO } from '../../../../ui/cover/cover';
import {
  createStylesHook,
  useColors,
  type ColorName,
} from '../../../../ui/theme';
import { StageButton } from './stage-button';

const useStyles = createStylesHook((colors) => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderStyle: 'dashed',
    backgroundColor: colors.surface,
  },
}));

interface EmptySlotProps {
  label: string;
  color: ColorName;
  width: number;
  onPress: () => void;
  children: ReactNode;
}

/** The dashed outline of a missing book, as a button that fills it. */
export function EmptySlot({
  label,
  color,
  width,
  onPress,
  children,
}: EmptySlotProps): ReactNode {
  const styles = useStyles();
  const outlineStyle = {
    width,
    height: width / COVER_ASPECT_RATIO,
    borderWidth: Math.max(1, width / 44),
    borderColor: useColors()[color],
  };
  return (
    <StageButton aria-label={label} onPress={onPress}>
      <View style={[styles.outline, outlineStyle]}>{children}</View>
    </StageButton>
  );
}
