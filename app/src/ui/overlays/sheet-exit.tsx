import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { create } from 'zustand';
import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS } from '../theme';

const EXIT_TIMING = { duration: 180, easing: Easing.out(Easing.quad) };

const useStyles = createStylesHook((colors) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));

const useExitStore = create(() => ({ panelHeight: 0 }));

export function startSheetExit(panelHeight: number): void {
  useExitStore.setState({ panelHeight });
}

function ExitingPanel({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, EXIT_TIMING));
    const timer = setTimeout(
      () => useExitStore.setState({ panelHeight: 0 }),
      EXIT_TIMING.duration,
    );
    return () => clearTimeout(timer);
  }, [progress]);

  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[styles.backdrop, fadeStyle]} />
      <Animated.View style={[styles.panel, { height }, slideStyle]} />
    </View>
  );
}

/**
 * Slides an empty panel away after any sheet unmounts. The sheet itself closes
 * at once, so its owner needs no closing state and no touch is delayed.
 */
export function SheetExitLayer(): ReactNode {
  const panelHeight = useExitStore((state) => state.panelHeight);
  return panelHeight > 0 && <ExitingPanel height={panelHeight} />;
}
