import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatRimDate, formatShortRimDate } from '../entry-labels';
import {
  getDatePose,
  getLayoutAtPosition,
  MAX_FULL_DATE_OFFSET,
  MIN_TEXT_SCALE,
} from '../geometry/rim-geometry';
import { getCenteredFrame, ORIGIN } from '../geometry/stage-geometry';
import type { RimState } from '../wheel-types';
import { StageText } from './stage-text';

const FRAME_SIZE = { width: 160, height: 44 };
const DATE_PREFIX = /^(in about|read) /;

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

interface RimDateProps {
  rim: RimState;
  rimIndex: number;
  scale: number;
}

function DateText({ rim, rimIndex, scale }: RimDateProps): ReactNode {
  const distance = Math.abs(rimIndex - rim.focusIndex);
  const color = rimIndex >= 0 ? 'pile' : 'shelf';
  if (distance > MAX_FULL_DATE_OFFSET) {
    return (
      <StageText variant="quote" color={color} size={9.5 * scale} minSize={9}>
        {formatShortRimDate(rim.contents, rimIndex)}
      </StageText>
    );
  }
  const isAbbreviated =
    distance === MAX_FULL_DATE_OFFSET && scale < MIN_TEXT_SCALE;
  const formatDate = isAbbreviated ? formatShortRimDate : formatRimDate;
  const date = formatDate(rim.contents, rimIndex);
  return (
    <StageText
      variant="quote"
      color={color}
      size={(distance === 0 ? 15 : 11.5) * scale}
    >
      {distance === 0 ? date : date.replace(DATE_PREFIX, '$1\n')}
    </StageText>
  );
}

/** The turn or the finish of a face-out book. It follows the book. */
export function RimDate(props: RimDateProps): ReactNode {
  const { rim, rimIndex, scale } = props;
  const { layout } = rim;
  const { position } = rim.motion;
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, rotation, opacity } = getDatePose(
      getLayoutAtPosition(layout, position.get()),
      rimIndex - position.get(),
      scale,
    );
    return {
      opacity,
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${rotation.toFixed(3)}deg` },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.frame,
        getCenteredFrame(ORIGIN, FRAME_SIZE, scale),
        poseStyle,
      ]}
    >
      <DateText {...props} />
    </Animated.View>
  );
}
