import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Cover, COVER_ASPECT_RATIO } from '../../../ui/cover/cover';
import { COVER_PALETTES } from '../../../ui/cover/cover-palettes';
import { selectByHash } from '../../../ui/select-by-hash';
import { useColors } from '../../../ui/theme';

export const BOOK_RING_SIZE = 390;
const VIEW_BOX = [-0.5, -0.5, 1, 1]
  .map((ratio) => ratio * BOOK_RING_SIZE)
  .join(' ');
const RADIUS = 128;
const RIM_WIDTH = 3;
const SPINE_WIDTH = 12;
const SPINE_HEIGHTS = [46, 50, 53, 57] as const;

/** Angles are in degrees, clockwise from the top. */
const COVERS = [
  { angle: -58, width: 44, title: 'Kim', author: 'Rudyard Kipling' },
  { angle: -34, width: 60, title: 'Passing', author: 'Nella Larsen' },
  { angle: 0, width: 86, title: 'Jane Eyre', author: 'Charlotte Brontë' },
  { angle: 34, width: 60, title: 'Kokoro', author: 'Natsume Sōseki' },
  { angle: 58, width: 44, title: 'Emma', author: 'Jane Austen' },
];

const SPINE_COUNT_PER_SIDE = 12;
const FADING_SPINE_COUNT = 6;
const SPINES = [
  { direction: -1, palettes: COVER_PALETTES.slice(0, SPINE_COUNT_PER_SIDE) },
  {
    direction: 1,
    palettes: COVER_PALETTES.slice(-SPINE_COUNT_PER_SIDE).reverse(),
  },
].flatMap(({ direction, palettes }) =>
  palettes.map((palette, index) => ({
    palette,
    angle: direction * (72 + index * 6),
    opacity: Math.min(1, (SPINE_COUNT_PER_SIDE - index) / FADING_SPINE_COUNT),
  })),
);

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  cover: { position: 'absolute' },
});

function buildRimPath(endAngle: number): string {
  const radii = { innerRadius: RADIUS - RIM_WIDTH, outerRadius: RADIUS };
  return arc()({ ...radii, startAngle: 0, endAngle }) ?? '';
}

function Spine({
  angle,
  opacity,
  palette,
}: (typeof SPINES)[number]): ReactNode {
  const { cloth, accent } = palette;
  const height = selectByHash(SPINE_HEIGHTS, String(angle));
  const top = -RADIUS - height;
  const column = { x: -SPINE_WIDTH / 2, width: SPINE_WIDTH };
  return (
    <G transform={`rotate(${angle})`} opacity={opacity}>
      <Rect {...column} y={top} height={height} rx={1.5} fill={cloth} />
      <Rect {...column} y={top + 6} height={1.5} fill={accent} />
      <Rect {...column} y={-RADIUS - 9} height={1.5} fill={accent} />
    </G>
  );
}

/** An illustration of the wheel: the shelf on the left, the pile on the right. */
export function BookRing(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <Svg width={BOOK_RING_SIZE} height={BOOK_RING_SIZE} viewBox={VIEW_BOX}>
        <Circle r={RADIUS} fill={colors.surface} />
        <Path d={buildRimPath(-Math.PI)} fill={colors.shelf} />
        <Path d={buildRimPath(Math.PI)} fill={colors.pile} />
        {SPINES.map((spine) => (
          <Spine key={spine.angle} {...spine} />
        ))}
      </Svg>
      {COVERS.map(({ angle, width, title, author }) => {
        const translateY = -RADIUS - width / COVER_ASPECT_RATIO / 2;
        const transform = [{ rotate: `${angle}deg` }, { translateY }];
        return (
          <View key={title} style={[styles.cover, { transform }]}>
            <Cover
              book={{ title, authors: [author], coverUrl: null }}
              width={width}
            />
          </View>
        );
      })}
    </View>
  );
}
