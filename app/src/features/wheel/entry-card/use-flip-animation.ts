import { useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAccessibilityPreferences } from '../../../ui/use-accessibility-preferences';

const FLIP_TIMING = { duration: 320, easing: Easing.inOut(Easing.quad) };
const FADE_TIMING = { duration: 120, reduceMotion: ReduceMotion.Never };
const DEFAULT_COVER_SIZE = { width: 88, height: 132 };
const PERSPECTIVE = 1400;

interface Flip {
  coverRect: LayoutRectangle;
  cardRect: LayoutRectangle;
}

/** Both faces follow one path and have the same height where they meet edge-on. */
function getFaceStyle(
  face: 'front' | 'back',
  { coverRect, cardRect }: Flip,
  progress: number,
): ViewStyle {
  'worklet';
  const isFront = face === 'front';
  const faceProgress = isFront ? progress : progress - 1;
  const faceHeight = isFront ? coverRect.height : cardRect.height;
  const height = interpolate(
    progress,
    [0, 1],
    [coverRect.height, cardRect.height],
  );
  const distanceX =
    cardRect.x - coverRect.x + (cardRect.width - coverRect.width) / 2;
  const distanceY =
    cardRect.y - coverRect.y + (cardRect.height - coverRect.height) / 2;
  return {
    opacity: Math.abs(faceProgress) < 0.5 ? 1 : 0,
    transform: [
      { perspective: PERSPECTIVE },
      { translateX: distanceX * faceProgress },
      { translateY: distanceY * faceProgress },
      { scale: height / faceHeight },
      { rotateY: `${180 * faceProgress}deg` },
    ],
  };
}

interface FlipAnimation {
  coverRect: LayoutRectangle;
  backdropStyle: AnimatedStyle<ViewStyle>;
  frontStyle: AnimatedStyle<ViewStyle>;
  backStyle: AnimatedStyle<ViewStyle>;
  /** The first layout starts the opening animation. */
  handleCardLayout: (event: LayoutChangeEvent) => void;
  /** Reverses the animation, then calls `onClosed`. */
  closeCard: () => void;
}

export function useFlipAnimation(
  originRect: LayoutRectangle | undefined,
  onClosed: () => void,
): FlipAnimation {
  const { width, height } = useWindowDimensions();
  const { isMotionReduced } = useAccessibilityPreferences();
  const [cardRect, setCardRect] = useState<LayoutRectangle | null>(null);
  const progress = useSharedValue(0);

  const coverRect = originRect ?? {
    ...DEFAULT_COVER_SIZE,
    x: (width - DEFAULT_COVER_SIZE.width) / 2,
    y: (height - DEFAULT_COVER_SIZE.height) / 2,
  };
  const flip = { coverRect, cardRect: cardRect ?? coverRect };
  const timing = isMotionReduced ? FADE_TIMING : FLIP_TIMING;

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const frontStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 0 }
      : getFaceStyle('front', flip, progress.get()),
  );
  const backStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: progress.get() }
      : getFaceStyle('back', flip, progress.get()),
  );

  function handleCardLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (cardRect === null) {
      progress.set(withTiming(1, timing));
    }
    setCardRect(nativeEvent.layout);
  }

  function closeCard(): void {
    progress.set(
      withTiming(0, timing, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onClosed);
        }
      }),
    );
  }

  return {
    coverRect,
    backdropStyle,
    frontStyle,
    backStyle,
    handleCardLayout,
    closeCard,
  };
}
