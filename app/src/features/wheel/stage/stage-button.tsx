import {
  createContext,
  useContext,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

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
});

interface StageButtonProps extends ComponentProps<typeof Touchable> {
  onPress: () => void;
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
    <Touchable
      {...props}
      onPress={handlePress}
      style={[styles.button, style]}
    />
  );
}
