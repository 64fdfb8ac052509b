import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../../../ui/controls/text';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../../ui/theme';
import { formatRimRank, formatShortRimDate } from '../entry-labels';
import {
  getScrubberFraction,
  getScrubberPosition,
} from '../geometry/motion-geometry';
import { SHADOW_COLOR } from '../lighting';
import { getRimEntry } from '../wheel-contents';
import type { RimState } from '../wheel-types';

const THUMB_SIZE = 22;
const BUBBLE_FRAME_WIDTH = 220;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const useStyles = createStylesHook((colors) => ({
  scrubber: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginHorizontal: THUMB_SIZE / 2,
  },
  half: {
    flex: 1,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  shelf: { backgroundColor: colors.shelf },
  pile: { backgroundColor: colors.pile },
  now: {
    width: 2,
    height: 13,
    borderRadius: 1,
    backgroundColor: colors.danger,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${SHADOW_COLOR}`,
    pointerEvents: 'none',
  },
  bubbleFrame: {
    position: 'absolute',
    bottom: THUMB_SIZE + SPACING.lg,
    width: BUBBLE_FRAME_WIDTH,
    alignItems: 'center',
  },
  bubble: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));

/** Crosses the whole rim in one drag: the shelf left of Now, the pile right of it. */
export function Scrubber({ rim }: { rim: RimState }): ReactNode {
  const { contents, range, focusIndex } = rim;
  const { position, releaseWheel, turnByCount } = rim.motion;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const trackWidth = Math.max(1, width - THUMB_SIZE);

  const gesture = useMemo(() => {
    const moveThumb = ({ x }: { x: number }): void => {
      'worklet';
      position.set(
        getScrubberPosition((x - THUMB_SIZE / 2) / trackWidth, range),
      );
    };
    return Gesture.Pan()
      .minDistance(0)
      .onBegin((event) => {
        moveThumb(event);
        scheduleOnRN(setIsScrubbing, true);
      })
      .onUpdate(moveThumb)
      .onFinalize(() => {
        releaseWheel(0);
        scheduleOnRN(setIsScrubbing, false);
      });
  }, [position, range, releaseWheel, trackWidth]);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getScrubberFraction(position.get(), range) * trackWidth },
    ],
  }));
  const valueText =
    getRimEntry(contents, focusIndex)?.state === 'shelf'
      ? formatShortRimDate(contents, focusIndex)
      : formatRimRank(contents, focusIndex);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, `role="slider"` sets no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label="Position on the wheel"
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={focusIndex}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          turnByCount(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <View style={styles.track}>
          <View
            style={[styles.half, contents.shelf.length > 0 && styles.shelf]}
          />
          <View style={styles.now} />
          <View
            style={[styles.half, contents.pile.length > 0 && styles.pile]}
          />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isScrubbing && (
            <View style={styles.bubbleFrame}>
              <View style={styles.bubble}>
                <Text
                  variant="caption"
                  color="background"
                  maxFontSizeMultiplier={1.3}
                >
                  {valueText}
                </Text>
              </View>
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
