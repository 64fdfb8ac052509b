import {
  Circle,
  Group,
  LinearGradient,
  Path,
  RadialGradient,
  SweepGradient,
  type SkPath,
} from '@shopify/react-native-skia';
import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { parseSvgPath } from '../../../../ui/parse-svg-path';
import type { Colors } from '../../../../ui/theme';
import { clampNumber } from '../geometry/interpolation';
import {
  FACE_RADIUS,
  FIVE_RING_RADIUS,
  ORIGIN,
  PANEL_RADIUS,
  RIM_RADIUS,
} from '../geometry/stage-geometry';
import {
  CLEAR_SHADOW_COLOR,
  GOLD_HIGHLIGHT_COLOR,
  HIGHLIGHT_COLOR,
  SHADOW_COLOR,
} from '../lighting';

const BOOKEND_HALF_ANGLE = 19;
/** A sweep gradient starts at three o'clock, and the rim at six. */
const SWEEP_FROM_BOTTOM = [{ rotate: Math.PI / 2 }];

/** An annular sector that extends `halfAngle` to each side of the bottom. */
function createSector(
  innerRadius: number,
  outerRadius: number,
  halfAngle = 180,
): SkPath {
  const halfRadians = (halfAngle * Math.PI) / 180;
  return parseSvgPath(
    arc().cornerRadius(5)({
      innerRadius,
      outerRadius,
      startAngle: Math.PI - halfRadians,
      endAngle: Math.PI + halfRadians,
    }) ?? '',
  );
}

const PANEL_PATH = createSector(RIM_RADIUS - 1, PANEL_RADIUS);
const RING_PATH = createSector(FACE_RADIUS - 1, RIM_RADIUS);
const BOOKEND_PATH = createSector(
  FACE_RADIUS - 3,
  PANEL_RADIUS + 3,
  BOOKEND_HALF_ANGLE,
);
const RIBBON_PATH = parseSvgPath(
  `M-4.5 ${-RIM_RADIUS - 1}h9v27l-4.5 -5l-4.5 5z`,
);
/** In the Now slot, the ribbon stands between the books like a bookmark. */
const STANDING_RIBBON_PATH = parseSvgPath(
  `M-5.5 ${1 - FACE_RADIUS}h11v-72l-5.5 7l-5.5 -7z`,
);

interface BodyProps {
  /** A prop, because React context does not reach into a Skia canvas. */
  colors: Colors;
  nowAngle: SharedValue<number>;
}

/** The ring and the panel behind the books, each split at Now into two sectors. */
export function Sectors({ colors, nowAngle }: BodyProps): ReactNode {
  const stops = useDerivedValue(() => {
    const nowStop = clampNumber(nowAngle.get() / 360 + 0.5, 0.01, 0.99);
    return [0, nowStop, nowStop, 1];
  });
  return (
    <>
      <Circle cx={0} cy={4} r={RIM_RADIUS + 18}>
        <RadialGradient
          c={{ x: 0, y: 4 }}
          r={RIM_RADIUS + 18}
          colors={[SHADOW_COLOR, CLEAR_SHADOW_COLOR]}
          positions={[0.82, 1]}
        />
      </Circle>
      <Group>
        <SweepGradient
          c={ORIGIN}
          colors={[colors.shelf, colors.shelf, colors.pile, colors.pile]}
          positions={stops}
          transform={SWEEP_FROM_BOTTOM}
        />
        <Path path={PANEL_PATH} opacity={0.11} />
        <Path path={RING_PATH} />
      </Group>
      <Circle
        c={ORIGIN}
        r={RIM_RADIUS - 0.6}
        style="stroke"
        strokeWidth={0.8}
        color={HIGHLIGHT_COLOR}
      />
    </>
  );
}

/** The dial inside the ring, with the gold ring of the five and the Now ribbon. */
export function Face({
  colors,
  nowAngle,
  hasNowSlot,
}: BodyProps & { hasNowSlot: boolean }): ReactNode {
  const ribbonTransform = useDerivedValue(() => [
    { rotate: (nowAngle.get() * Math.PI) / 180 },
  ]);
  const ribbonOpacity = useDerivedValue(() =>
    clampNumber(
      (180 - BOOKEND_HALF_ANGLE - Math.abs(nowAngle.get())) / 6,
      0,
      1,
    ),
  );
  const { gold } = colors;
  return (
    <>
      <Circle c={ORIGIN} r={FACE_RADIUS}>
        <RadialGradient
          c={{ x: 0, y: 3 }}
          r={FACE_RADIUS + 3}
          colors={[colors.surface, colors.surfaceMuted, colors.border]}
          positions={[0.78, 0.95, 1]}
        />
      </Circle>
      <Group style="stroke">
        <SweepGradient
          c={ORIGIN}
          colors={[
            gold,
            GOLD_HIGHLIGHT_COLOR,
            gold,
            gold,
            GOLD_HIGHLIGHT_COLOR,
            gold,
            gold,
          ]}
        />
        <Circle c={ORIGIN} r={FIVE_RING_RADIUS} strokeWidth={2.4} />
        <Circle c={ORIGIN} r={FIVE_RING_RADIUS + 4} strokeWidth={0.6} />
      </Group>
      <Group transform={ribbonTransform} opacity={ribbonOpacity}>
        <Path
          path={hasNowSlot ? STANDING_RIBBON_PATH : RIBBON_PATH}
          color={colors.danger}
        />
      </Group>
    </>
  );
}

/** The block at the bottom of the rim, under which the spines enter and leave. */
export function Bookend({ colors }: Pick<BodyProps, 'colors'>): ReactNode {
  return (
    <>
      <Path path={BOOKEND_PATH}>
        <LinearGradient
          start={{ x: 0, y: FACE_RADIUS }}
          end={{ x: 0, y: PANEL_RADIUS }}
          colors={[colors.surface, colors.surfaceMuted]}
        />
      </Path>
      <Path
        path={BOOKEND_PATH}
        style="stroke"
        strokeWidth={1}
        color={colors.border}
      />
    </>
  );
}
