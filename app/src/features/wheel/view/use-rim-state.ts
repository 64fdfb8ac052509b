import { useEffect, useEffectEvent, useMemo } from 'react';
import { clampNumber } from './geometry/interpolation';
import { selectRimLayout } from './geometry/rim-geometry';
import { useFocusIndex } from './motion/use-focus-index';
import { useWheelMotion } from './motion/use-wheel-motion';
import {
  countRimEntries,
  findRimIndex,
  getRimRange,
  hasNowSlot,
  type WheelContents,
} from './wheel-contents';
import type { RimState } from './wheel-types';

/** Starts at Now, and turns to `revealedEntry` whenever that object changes. */
export function useRimState(
  contents: WheelContents,
  revealedEntry: { entryId: string } | null,
): RimState {
  const range = useMemo(() => getRimRange(contents), [contents]);
  const layout = useMemo(
    () => selectRimLayout(countRimEntries(contents), hasNowSlot(contents)),
    [contents],
  );
  const nowIndex = clampNumber(0, range.min, range.max);
  const motion = useWheelMotion(range, nowIndex);
  const focusIndex = useFocusIndex(motion.position, nowIndex);

  const revealEntry = useEffectEvent((entryId: string) => {
    motion.turnToIndex(findRimIndex(contents, entryId) ?? nowIndex);
  });
  useEffect(() => {
    if (revealedEntry) {
      revealEntry(revealedEntry.entryId);
    }
  }, [revealedEntry]);

  return {
    contents,
    range,
    motion,
    layout,
    focusIndex: clampNumber(focusIndex, range.min, range.max),
  };
}
