import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getSpineHeightRatio } from '../canvas/spine-design';
import {
  getBookPose,
  getLayoutAtPosition,
  getMountRadius,
  TOP_COVER_SIZE,
} from '../geometry/rim-geometry';
import {
  getCenteredFrame,
  ORIGIN,
  RIM_RADIUS,
  scaleSize,
} from '../geometry/stage-geometry';
import { getPileStartIndex, listRimWindow } from '../wheel-contents';
import type { OwnerActions, RimState, SelectEntry } from '../wheel-types';
import { CoverButton } from './cover-button';
import { EmptySlot } from './empty-slot';
import { RimDate } from './rim-date';
import { StageLayer } from './stage-layout';
import { StageText } from './stage-text';

/** A transform with a zero scale is not invertible, which breaks hit testing. */
const MIN_SCALE = 0.001;

const styles = StyleSheet.create({
  hidden: { pointerEvents: 'none' },
});

function isFaceOut(
  { focusIndex, layout }: RimState,
  rimIndex: number,
): boolean {
  return Math.abs(rimIndex - focusIndex) <= layout.maxFaceOutOffset;
}

interface RimItemProps {
  rim: RimState;
  rimIndex: number;
  heightRatio?: number;
  scale: number;
  children: ReactNode;
}

/** Lays its child out at the top cover's size, and poses it by transforms alone. */
function RimItem({
  rim,
  rimIndex,
  heightRatio = 1,
  scale,
  children,
}: RimItemProps): ReactNode {
  const { layout } = rim;
  const { position } = rim.motion;
  const poseStyle = useAnimatedStyle(() => {
    const pose = getBookPose(
      getLayoutAtPosition(layout, position.get()),
      rimIndex - position.get(),
      heightRatio,
    );
    return {
      opacity: pose.coverWidth > 0 ? 1 : 0,
      transform: [
        { rotate: `${pose.angle.toFixed(3)}deg` },
        { translateX: (pose.spineWidth / 2) * scale },
        { translateY: -(RIM_RADIUS + pose.height / 2) * scale },
        { scaleX: Math.max(pose.coverWidth / TOP_COVER_SIZE.width, MIN_SCALE) },
        { scaleY: pose.height / TOP_COVER_SIZE.height },
      ],
    };
  });
  const frame = getCenteredFrame(
    ORIGIN,
    scaleSize(TOP_COVER_SIZE, scale),
    scale,
  );
  const isHidden = !isFaceOut(rim, rimIndex);
  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[frame, isHidden && styles.hidden, poseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface RimCoversProps {
  rim: RimState;
  scale: number;
  onSelectEntry: SelectEntry;
  onAddBook?: OwnerActions['onAddBook'];
}

/** The face-out books with their dates and, on a sparse rim, a slot at each end. */
export function RimCovers({
  rim,
  scale,
  onSelectEntry,
  onAddBook,
}: RimCoversProps): ReactNode {
  const { contents, focusIndex, layout } = rim;
  const coverWidth = TOP_COVER_SIZE.width * scale;
  const pileStartIndex = getPileStartIndex(contents);
  const mountedItems = listRimWindow(
    contents,
    focusIndex,
    getMountRadius(layout),
  );
  const endSlots = [
    {
      state: 'shelf',
      caption: "a book\nyou've read",
      rimIndex: -1 - contents.shelf.length,
    },
    {
      state: 'pile',
      caption: 'a book\nto read',
      rimIndex: pileStartIndex + contents.pile.length,
    },
  ] as const;

  return (
    <StageLayer label="Shelf and pile">
      {mountedItems.map(({ rimIndex, entry }) => (
        <RimItem
          key={entry.id}
          rim={rim}
          rimIndex={rimIndex}
          heightRatio={getSpineHeightRatio(entry.book)}
          scale={scale}
        >
          <CoverButton
            contents={contents}
            entry={entry}
            pileIndex={rimIndex - pileStartIndex}
            width={coverWidth}
            isFocusable={isFaceOut(rim, rimIndex)}
            onSelect={onSelectEntry}
          />
        </RimItem>
      ))}
      {onAddBook &&
        !layout.hasSpines &&
        endSlots.map(({ state, caption, rimIndex }) => (
          <RimItem key={state} rim={rim} rimIndex={rimIndex} scale={scale}>
            <EmptySlot
              label={`Choose ${caption.replace('\n', ' ')}`}
              color={state}
              width={coverWidth}
              onPress={() => onAddBook(state)}
            >
              <StageText variant="quote" color={state} size={15 * scale}>
                {caption}
              </StageText>
            </EmptySlot>
          </RimItem>
        ))}
      {mountedItems
        .filter(({ rimIndex }) => isFaceOut(rim, rimIndex))
        .map(({ rimIndex, entry }) => (
          <RimDate key={entry.id} rim={rim} rimIndex={rimIndex} scale={scale} />
        ))}
    </StageLayer>
  );
}
