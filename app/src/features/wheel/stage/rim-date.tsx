import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStylesHook, RADIUS } from '../../../ui/theme';
import { formatRimDate, formatShortRimDate } from '../entry-labels';
import { getDatePose, MAX_FULL_DATE_OFFSET } from '../geometry/rim-geometry';
import { getCenteredFrame, ORIGIN } from '../geometry/stage-geometry';
import type { RimState } from '../wheel-types';
import { StageText } from './stage-text';

const FRAME_SIZE = { width: 160, height: 44 };
/** Below this scale a date stops shrinking with the stage, and needs more room. */
const MIN_TEXT_SCALE = 0.87;
const OUTWARD_SHIFT_RATIO = 0.14;
const DATE_PREFIX = /^(in about|read) /;

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  tag: {
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

interface RimDateProps {
  rim: RimState;
  rimIndex: number;
  scale: number;
}

function DateText({ rim, rimIndex, scale }: RimDateProps): ReactNode {
  const styles = useStyles();
  const distance = Math.abs(rimIndex - rim.focusIndex);
  const color = rimIndex >= 0 ? 'pile' : 'shelf';
  if (distance > MAX_FULL_DATE_OFFSET) {
    return (
      <View style={styles.tag}>
        <StageText color={color} size={9 * scale}>
          {formatShortRimDate(rim.contents, rimIndex)}
        </StageText>
      </View>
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

/** The turn or the finish of a face-out book. It follows the book and stays upright. */
export function RimDate(props: RimDateProps): ReactNode {
  const { rim, rimIndex, scale } = props;
  const { layout } = rim;
  const { position } = rim.motion;
  const styles = useStyles();
  const horizontalScale =
    scale + Math.max(0, MIN_TEXT_SCALE - scale) * OUTWARD_SHIFT_RATIO;
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, opacity } = getDatePose(layout, rimIndex - position.get());
    return {
      opacity,
      transform: [
        { translateX: x * horizontalScale },
        { translateY: y * scale },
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
