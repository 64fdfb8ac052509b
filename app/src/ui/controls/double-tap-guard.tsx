import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far the second tap of a double tap may land from the first. */
const TAP_RADIUS = 28;

interface TapPoint {
  pageX: number;
  pageY: number;
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: TAP_RADIUS * 2,
    height: TAP_RADIUS * 2,
    userSelect: 'none',
  },
});

const useGuardStore = create<{ point: TapPoint | null }>(() => ({
  point: null,
}));

/** Blocks touches around `point` for the duration of a double tap. */
export function guardTapPoint(point: Partial<TapPoint> | undefined): void {
  // A keyboard or a screen reader presses without coordinates.
  if (point?.pageX && point.pageY) {
    const { pageX, pageY } = point;
    useGuardStore.setState({ point: { pageX, pageY } });
  }
}

/**
 * Covers the point of the latest press, so that a second tap reaches neither
 * the same control nor whatever has replaced it. The root and each overlay
 * render one as their last child.
 */
export function DoubleTapGuard(): ReactNode {
  const point = useGuardStore((state) => state.point);

  // The timeout starts after rendering, as taps queue up during a slow render.
  useEffect(() => {
    if (point) {
      const timer = setTimeout(
        () => useGuardStore.setState({ point: null }),
        DOUBLE_TAP_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [point]);

  return (
    point && (
      <View
        collapsable={false}
        style={[
          styles.guard,
          { left: point.pageX - TAP_RADIUS, top: point.pageY - TAP_RADIUS },
        ]}
      />
    )
  );
}
