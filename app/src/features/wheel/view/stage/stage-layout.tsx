import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCenteredFrame, type Point } from '../geometry/stage-geometry';

/** Larger than any child, since Android drops touches outside a view's parent. */
const ANCHOR_SIZE = { width: 180, height: 140 };

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  anchor: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

interface StageLayerProps {
  label: string;
  children: ReactNode;
}

/** A labelled group that covers the stage and passes touches through. */
export function StageLayer({ label, children }: StageLayerProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.layer}>
      {children}
    </View>
  );
}

interface StageAnchorProps {
  center: Point;
  scale: number;
  zIndex?: number;
  children: ReactNode;
}

/** Centres its children on a point of the stage. */
export function StageAnchor({
  center,
  scale,
  zIndex,
  children,
}: StageAnchorProps): ReactNode {
  return (
    <View
      style={[
        styles.anchor,
        getCenteredFrame(center, ANCHOR_SIZE, scale),
        { zIndex },
      ]}
    >
      {children}
    </View>
  );
}
