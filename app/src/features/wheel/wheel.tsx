import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../../ui/theme';
import { useContentWidth } from '../../ui/use-content-width';
import { JumpButtons } from './controls/jump-buttons';
import { TurnControls } from './controls/turn-controls';
import { clampNumber } from './geometry/interpolation';
import { selectRimLayout } from './geometry/rim-geometry';
import { getStageScale, STAGE } from './geometry/stage-geometry';
import { useFocusIndex } from './motion/use-focus-index';
import { useWheelMotion } from './motion/use-wheel-motion';
import { WheelStage } from './stage/wheel-stage';
import { WheelCaption } from './wheel-caption';
import {
  countRimEntries,
  findRimIndex,
  getRimRange,
  type WheelContents,
} from './wheel-contents';
import type { OwnerActions, RimState, SelectEntry } from './wheel-types';

const styles = StyleSheet.create({
  wheel: { flex: 1, overflow: 'hidden' },
  display: { flex: 1, justifyContent: 'space-evenly' },
  stageArea: { flexShrink: 1, alignItems: 'center' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});

function useRimState(contents: WheelContents): RimState {
  const range = useMemo(() => getRimRange(contents), [contents]);
  const initialIndex = clampNumber(0, range.min, range.max);
  const motion = useWheelMotion(range, initialIndex);
  const focusIndex = useFocusIndex(motion.position, initialIndex);
  return {
    contents,
    range,
    motion,
    layout: selectRimLayout(countRimEntries(contents)),
    focusIndex: clampNumber(focusIndex, range.min, range.max),
  };
}

interface WheelProps {
  contents: WheelContents;
  /** Shown above the wheel when its rim holds no book. */
  emptyMessage: string;
  /** The wheel turns to this entry whenever the object changes. */
  revealedEntry?: { entryId: string } | null;
  /** Omitted for a read-only wheel. */
  ownerActions?: OwnerActions;
  /** A control at the trailing end of the toolbar. */
  accessory?: ReactNode;
  onSelectEntry: SelectEntry;
}

export function Wheel({
  contents,
  emptyMessage,
  revealedEntry,
  ownerActions,
  accessory,
  onSelectEntry,
}: WheelProps): ReactNode {
  const rim = useRimState(contents);
  const [scale, setScale] = useState<number | null>(null);
  const maxStageHeight = (useContentWidth() * STAGE.height) / STAGE.width;
  const hasRimEntries = countRimEntries(contents) > 0;

  const revealEntry = useEffectEvent((entryId: string) => {
    rim.motion.turnToIndex(findRimIndex(contents, entryId) ?? 0);
  });
  useEffect(() => {
    if (revealedEntry) {
      revealEntry(revealedEntry.entryId);
    }
  }, [revealedEntry]);

  function updateScale({ nativeEvent }: LayoutChangeEvent): void {
    // In the browser, a screen behind another one measures zero.
    if (nativeEvent.layout.height > 0) {
      setScale(getStageScale(nativeEvent.layout));
    }
  }

  return (
    <View style={styles.wheel}>
      <View style={styles.display}>
        <WheelCaption rim={rim} emptyMessage={emptyMessage} />
        <View
          onLayout={updateScale}
          style={[styles.stageArea, { height: maxStageHeight }]}
        >
          {scale !== null && (
            <WheelStage
              rim={rim}
              scale={scale}
              ownerActions={ownerActions}
              onSelectEntry={onSelectEntry}
            />
          )}
        </View>
      </View>
      {hasRimEntries && <TurnControls rim={rim} />}
      <View style={styles.toolbar}>
        {hasRimEntries && (
          <JumpButtons contents={contents} onJump={rim.motion.turnToIndex} />
        )}
        {accessory}
      </View>
    </View>
  );
}
