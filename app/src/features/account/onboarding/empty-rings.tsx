import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { Text } from '../../../ui/controls/text';
import { SPACING, useColors, type ColorName } from '../../../ui/theme';

const SPINE_COUNT = 24;
const SPINE_ANGLES = Array.from(
  { length: SPINE_COUNT },
  (_, index) => (index * 360) / SPINE_COUNT,
);

/** In the order in which they appear on the wheel, left to right. */
const RINGS = [
  { name: 'Shelf', caption: 'have read', color: 'shelf', flex: 1 },
  { name: 'Reading', caption: 'right now', color: 'text', flex: 1.4 },
  { name: 'Pile', caption: 'want to read', color: 'pile', flex: 1 },
] as const;

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  drawing: { aspectRatio: 1, marginBottom: SPACING.md },
});

export function EmptyRings(): ReactNode {
  return (
    <View style={styles.rings}>
      {RINGS.map(({ name, caption, color, flex }) => (
        <View key={name} accessible style={{ flex }}>
          <Ring color={color} />
          <Text variant="name" color={color} align="center">
            {name}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Ring({ color }: { color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <G fill={colors[color]} fillOpacity={0.22}>
          {SPINE_ANGLES.map((angle) => (
            <Rect
              key={angle}
              x={-3.5}
              y={-49}
              width={7}
              height={12}
              rx={1}
              transform={`rotate(${angle})`}
            />
          ))}
        </G>
        <G fill={colors.surface} stroke={colors[color]}>
          <Circle r={34} strokeWidth={2} />
          <Rect
            x={-12}
            y={-18}
            width={24}
            height={36}
            rx={2}
            strokeDasharray="3 2.5"
          />
        </G>
      </Svg>
    </View>
  );
}
