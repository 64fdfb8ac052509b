import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../ui/controls/icon';

const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -44,
    justifyContent: 'center',
  },
});

interface SwipeToReplyProps {
  /** Omitted where the member cannot reply. */
  onReply?: () => void;
  children: ReactNode;
}

/** The swipe is to the left, because one to the right goes back on iOS. */
export function SwipeToReply({
  onReply,
  children,
}: SwipeToReplyProps): ReactNode {
  const distance = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(onReply !== undefined)
    .activeOffsetX(-16)
    .failOffsetX(8)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      distance.set(Math.min(Math.max(-translationX, 0), MAX_DISTANCE));
    })
    .onEnd((_event, isComplete) => {
      if (onReply && isComplete && distance.get() >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      distance.set(withTiming(0));
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -distance.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={slideStyle}>
        {children}
        <View style={styles.icon}>
          <Icon glyph={Reply} color="textMuted" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
