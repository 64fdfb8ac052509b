import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { WheelCanvas } from '../canvas/wheel-canvas';
import { scaleSize, STAGE } from '../geometry/stage-geometry';
import { useDesktopInput } from '../motion/use-desktop-input';
import { useStageGesture } from '../motion/use-stage-gesture';
import type { OwnerActions, RimState, SelectEntry } from '../wheel-types';
import { FiveRing } from './five-ring';
import { NowProgress } from './now-progress';
import { PanelLabels } from './panel-labels';
import { ReadingCenter } from './reading-center';
import { ReadingGrid } from './reading-grid';
import { RimCovers } from './rim-covers';
import { IsDraggingContext } from './stage-button';

interface WheelStageProps {
  rim: RimState;
  scale: number;
  ownerActions?: OwnerActions;
  onSelectEntry: SelectEntry;
}

/** The canvas and the views above it, all moved by one position. */
export function WheelStage({
  rim,
  scale,
  ownerActions,
  onSelectEntry,
}: WheelStageProps): ReactNode {
  const { contents, layout, range, motion } = rim;
  const { opacity } = motion;
  const stageRef = useRef<View>(null);
  const [isGridRequested, setIsGridRequested] = useState(false);
  const { gesture, isDragging } = useStageGesture({
    motion,
    layout,
    range,
    scale,
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useDesktopInput(stageRef, motion.turnByCount);

  const size = scaleSize(STAGE, scale);
  const isGridOpen = isGridRequested && contents.reading.length > 0;
  const faceProps = { contents, scale, onSelectEntry };

  return (
    <View ref={stageRef} role="group" aria-label="Wheel" style={size}>
      <IsDraggingContext value={isDragging}>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[size, fadeStyle]}>
            <WheelCanvas rim={rim} scale={scale} />
            <PanelLabels rim={rim} scale={scale} />
            <RimCovers
              rim={rim}
              scale={scale}
              onSelectEntry={onSelectEntry}
              onAddBook={ownerActions?.onAddBook}
            />
            {ownerActions && (
              <NowProgress
                rim={rim}
                scale={scale}
                onPress={ownerActions.onEditProgress}
              />
            )}
            {!isGridOpen && (
              <>
                <FiveRing
                  {...faceProps}
                  onEditFive={ownerActions?.onEditFive}
                />
                <ReadingCenter
                  {...faceProps}
                  ownerActions={ownerActions}
                  onShowAll={() => setIsGridRequested(true)}
                />
              </>
            )}
          </Animated.View>
        </GestureDetector>
      </IsDraggingContext>
      {isGridOpen && (
        <ReadingGrid {...faceProps} onClose={() => setIsGridRequested(false)} />
      )}
    </View>
  );
}
