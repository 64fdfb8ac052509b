import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { guardTapPoint } from './double-tap-guard';

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

interface GuardedPressableProps extends PressableProps {
  ref?: Ref<View>;
  /** Allows quick repeated presses, as for a stepper. */
  isRepeatable?: boolean;
}

/** An unstyled `Pressable` on which a double tap is one press. */
export function GuardedPressable({
  isRepeatable,
  onPress,
  ...props
}: GuardedPressableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (!isRepeatable) {
      guardTapPoint(event.nativeEvent);
    }
    onPress?.(event);
  }

  return <Pressable {...props} onPress={handlePress} />;
}

interface TouchableProps extends Omit<GuardedPressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <GuardedPressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}
