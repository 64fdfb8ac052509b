import { FIVE_SLOT_COUNT } from '@book-lovers/core/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Cover, COVER_ASPECT_RATIO } from '../../../ui/cover/cover';
import { Screen } from '../../../ui/layout/screen';
import { StepHeading } from '../../../ui/layout/step-heading';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { useContentWidth } from '../../../ui/layout/use-content-width';
import { useWheel } from '../../../state/wheel/use-wheel';

const COVER_WIDTH_RATIO = 0.19;
const TILT_DEGREES = 9;
/** Distances from the middle frame, in the order in which books fill them. */
const FRAME_OFFSETS = [0, -1, 1, -2, 2];

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  frames: { alignItems: 'center' },
  frame: {
    position: 'absolute',
    boxSizing: 'content-box',
    padding: 2,
    borderWidth: 2,
    borderColor: colors.gold,
    borderRadius: 4,
    backgroundColor: colors.surface,
    transformOrigin: '50% 340%',
  },
}));

interface FiveStepProps {
  onPickFive: () => void;
  onSkip: () => void;
}

export function FiveStep({ onPickFive, onSkip }: FiveStepProps): ReactNode {
  const styles = useStyles();
  const footer = (
    <>
      <Button label="Pick my five" onPress={onPickFive} />
      <Button label="Later" variant="plain" isCompact onPress={onSkip} />
    </>
  );

  return (
    <Screen isScrollable footer={footer}>
      <View style={styles.content}>
        <FramedCovers />
        <StepHeading
          align="center"
          title="Now, your five"
          message="Pick five books that say something about you. They are framed in gold on your wheel, and you can swap them at any time."
        />
      </View>
    </Screen>
  );
}

/** An illustration of the five, made from the member's shelf. */
function FramedCovers(): ReactNode {
  const styles = useStyles();
  const { shelf } = useWheel();
  const width = useContentWidth() * COVER_WIDTH_RATIO;
  const height = width / COVER_ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.frames, { height: height + SPACING.xxl }]}>
      {FRAME_OFFSETS.map((offset, index) => {
        const book = shelf[index]?.book;
        const transform = [{ rotate: `${offset * TILT_DEGREES}deg` }];
        return (
          <View
            key={offset}
            style={[
              styles.frame,
              { width, height, transform, zIndex: FIVE_SLOT_COUNT - index },
            ]}
          >
            {book && <Cover book={book} width={width} />}
          </View>
        );
      })}
    </View>
  );
}
