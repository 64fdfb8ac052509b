import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookLookups } from '../../../state/catalogue/use-book-lookups';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { ToastOutlet } from '../../../ui/overlays/toast';
import { useContentWidth } from '../../../ui/layout/use-content-width';
import { WheelControls } from './controls/wheel-controls';
import { getMountRadius } from './geometry/rim-geometry';
import { getStageScale, STAGE } from './geometry/stage-geometry';
import { WheelStage } from './stage/wheel-stage';
import { useLayoutSize } from './use-layout-size';
import { WheelCaption } from './wheel-caption';
import { listRimWindow } from './wheel-contents';
import type { OwnerActions, RimState, SelectEntry } from './wheel-types';

/** Below this height, the caption and the controls yield a row each to the stage. */
const MIN_REGULAR_HEIGHT = 520;
/** Below this height, a full-width column gives a larger stage beside the controls. */
const MIN_STACKED_HEIGHT = 380;

const styles = StyleSheet.create({
  wheel: { flex: 1, overflow: 'hidden' },
  landscape: { flexDirection: 'row', paddingLeft: SCREEN_MARGIN },
  sidebar: { width: 216, justifyContent: 'space-evenly' },
  display: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  stageArea: { flexShrink: 1, alignItems: 'center' },
});

/** The books whose covers are on the stage, or are about to turn face out. */
function listFaceOutBooks({ contents, focusIndex, layout }: RimState): Book[] {
  const rimItems = listRimWindow(contents, focusIndex, getMountRadius(layout));
  return [
    ...rimItems.map(({ entry }) => entry),
    ...contents.five,
    ...contents.reading,
  ].flatMap((entry) => entry?.book ?? []);
}

interface WheelProps {
  rim: RimState;
  /** Shown above the wheel when it holds no book. */
  emptyMessage: string;
  /** Omitted for a read-only wheel. */
  ownerActions?: OwnerActions;
  /** Controls at the trailing end of the toolbar. */
  accessory?: ReactNode;
  onSelectEntry: SelectEntry;
}

export function Wheel({
  rim,
  emptyMessage,
  ownerActions,
  accessory,
  onSelectEntry,
}: WheelProps): ReactNode {
  useBookLookups(listFaceOutBooks(rim));
  const [size, handleLayout] = useLayoutSize();
  const [stageArea, handleStageAreaLayout] = useLayoutSize();
  const contentWidth = useContentWidth();
  const maxStageHeight = (contentWidth * STAGE.height) / STAGE.width;
  const isCompact = size !== null && size.height < MIN_REGULAR_HEIGHT;
  const isLandscape =
    size !== null &&
    size.height < MIN_STACKED_HEIGHT &&
    contentWidth === MAX_CONTENT_WIDTH;

  const caption = (
    <WheelCaption rim={rim} emptyMessage={emptyMessage} isCompact={isCompact} />
  );
  const stage = (
    <View
      onLayout={handleStageAreaLayout}
      style={[styles.stageArea, { height: maxStageHeight }]}
    >
      {stageArea && (
        <WheelStage
          rim={rim}
          scale={getStageScale(stageArea)}
          ownerActions={ownerActions}
          onSelectEntry={onSelectEntry}
        />
      )}
    </View>
  );
  const controls = (
    <WheelControls rim={rim} isCompact={isCompact} accessory={accessory} />
  );

  if (isLandscape) {
    return (
      <View onLayout={handleLayout} style={[styles.wheel, styles.landscape]}>
        <View style={styles.display}>{stage}</View>
        <View style={styles.sidebar}>
          {caption}
          {controls}
        </View>
        <ToastOutlet />
      </View>
    );
  }
  return (
    <View onLayout={handleLayout} style={styles.wheel}>
      <View style={styles.display}>
        {caption}
        {stage}
        <ToastOutlet />
      </View>
      {controls}
    </View>
  );
}
