import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useColors } from '../../../../ui/theme';
import { getMountRadius, getNowAngle } from '../geometry/rim-geometry';
import { STAGE } from '../geometry/stage-geometry';
import type { RimState } from '../wheel-types';
import { recordRimPicture, type RimScene } from './draw-rim';
import { useSpines } from './use-spines';
import { Bookend, Face, Sectors } from './wheel-body';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});

interface WheelCanvasProps {
  rim: RimState;
  scale: number;
}

export function WheelCanvas({ rim, scale }: WheelCanvasProps): ReactNode {
  const { contents, layout, range, focusIndex } = rim;
  const { position } = rim.motion;
  const colors = useColors();
  const spines = useSpines(contents, focusIndex);

  const scene = useMemo((): RimScene => {
    const radius = getMountRadius(layout);
    const mountedRange = { min: focusIndex - radius, max: focusIndex + radius };
    return { layout, range, mountedRange, spines, colors };
  }, [colors, focusIndex, layout, range, spines]);
  const rimPicture = useDerivedValue(() =>
    recordRimPicture(scene, position.get()),
  );
  const nowAngle = useDerivedValue(() => getNowAngle(layout, position.get()));

  // Skia rebuilds its display list whenever the canvas gets new children.
  const drawing = useMemo(
    () => (
      <Group
        transform={[
          { scale },
          { translateX: STAGE.centerX },
          { translateY: STAGE.centerY },
        ]}
      >
        <Sectors colors={colors} nowAngle={nowAngle} />
        <Face
          colors={colors}
          nowAngle={nowAngle}
          hasNowSlot={layout.hasNowSlot}
        />
        <Picture picture={rimPicture} />
        {layout.hasSpines && <Bookend colors={colors} />}
      </Group>
    ),
    [colors, layout, nowAngle, rimPicture, scale],
  );

  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        {drawing}
      </Canvas>
    </View>
  );
}
