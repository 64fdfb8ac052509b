import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, type PressableProps, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { GuardedPressable } from '../../../../ui/controls/touchable';
import { MIN_TOUCH_SIZE } from '../../../../ui/theme';

export const IsDraggingContext = createContext<SharedValue<boolean> | null>(
  null,
);

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The kit's fade would show the canvas through a pressed cover.
  pressed: { transform: [{ scale: 0.95 }] },
});

interface StageButtonProps extends PressableProps {
  onPress: () => void;
  style?: ViewStyle;
}

/** A button that ignores the press at the end of a drag of the wheel. */
export function StageButton({
  onPress,
  style,
  ...props
}: StageButtonProps): ReactNode {
  const isDragging = useContext(IsDraggingContext);

  function handlePress(): void {
    if (!isDragging?.get()) {
      onPress();
    }
  }

  return (
    <GuardedPressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
    />
  );
}
