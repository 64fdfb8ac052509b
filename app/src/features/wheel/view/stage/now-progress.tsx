import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ProgressBar } from '../../../../components/progress-bar';
import {
  formatProgress,
  getProgressFraction,
} from '../../../../components/wheel-labels';
import { MIN_TOUCH_SIZE } from '../../../../ui/theme';
import { getCenteredFrame, STAGE } from '../geometry/stage-geometry';
import type { RimState } from '../wheel-types';
import { StageButton } from './stage-button';
import { StageText } from './stage-text';

const WIDTH = 150;

interface NowProgressProps {
  rim: RimState;
  scale: number;
  onPress: (entryId: string) => void;
}

/** The current read's progress. At Now, it takes the place of the top book's date. */
export function NowProgress({
  rim,
  scale,
  onPress,
}: NowProgressProps): ReactNode {
  const { position } = rim.motion;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 4 * Math.abs(position.get())),
  }));
  const [entry] = rim.contents.reading;
  if (!entry || rim.focusIndex !== 0) {
    return null;
  }
  const progressText = formatProgress(entry) ?? 'mark your place';
  const frame = getCenteredFrame(
    { x: 0, y: MIN_TOUCH_SIZE / 2 / scale - STAGE.centerY },
    { width: WIDTH * scale, height: MIN_TOUCH_SIZE },
    scale,
  );

  return (
    <Animated.View style={[frame, fadeStyle]}>
      <StageButton
        aria-label={`Progress: ${progressText}`}
        accessibilityHint={`Sets your place in ${entry.book.title}`}
        onPress={() => onPress(entry.id)}
        style={{ justifyContent: 'flex-start', gap: 7 * scale, paddingTop: 4 }}
      >
        <ProgressBar fraction={getProgressFraction(entry)} />
        <StageText
          variant="quote"
          color="danger"
          size={15 * scale}
          numberOfLines={1}
        >
          {progressText}
        </StageText>
      </StageButton>
    </Animated.View>
  );
}
