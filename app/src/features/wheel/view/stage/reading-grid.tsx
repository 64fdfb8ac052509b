import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { createStylesHook, RADIUS } from '../../../../ui/theme';
import {
  FACE_RADIUS,
  getCenteredFrame,
  ORIGIN,
  scaleSize,
} from '../geometry/stage-geometry';
import type { WheelContents } from '../wheel-contents';
import type { SelectEntry } from '../wheel-types';
import { CoverButton } from './cover-button';
import { StageButton } from './stage-button';
import { StageAnchor, StageLayer } from './stage-layout';
import { StageText } from './stage-text';

const FACE_SIZE = { width: 2 * FACE_RADIUS, height: 2 * FACE_RADIUS };
/** Two rows and the top of a third, which shows that the grid scrolls. */
const GRID_SIZE = { width: 200, height: 176 };
const HEADING_CENTER = { x: 0, y: -100 };
const CLOSE_BUTTON_CENTER = { x: 0, y: 107 };
const COLUMN_COUNT = 3;
const COVER_WIDTH = 46;
const ROW_GAP = 7;

const useStyles = createStylesHook((colors) => ({
  face: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  row: { justifyContent: 'space-evenly' },
}));

interface ReadingGridProps {
  contents: WheelContents;
  scale: number;
  onSelectEntry: SelectEntry;
  onClose: () => void;
}

/** Every book being read, laid over the wheel's face. */
export function ReadingGrid({
  contents,
  scale,
  onSelectEntry,
  onClose,
}: ReadingGridProps): ReactNode {
  const styles = useStyles();
  const faceFrame = getCenteredFrame(
    ORIGIN,
    scaleSize(FACE_SIZE, scale),
    scale,
  );
  return (
    <StageLayer label="Reading">
      <View style={[styles.face, faceFrame]} />
      <StageAnchor center={HEADING_CENTER} scale={scale}>
        <StageText variant="name" size={15 * scale}>
          Reading now
        </StageText>
      </StageAnchor>
      <FlatList
        data={contents.reading}
        numColumns={COLUMN_COUNT}
        style={getCenteredFrame(ORIGIN, scaleSize(GRID_SIZE, scale), scale)}
        columnWrapperStyle={[styles.row, { paddingTop: ROW_GAP * scale }]}
        renderItem={({ item }) => (
          <CoverButton
            contents={contents}
            entry={item}
            width={COVER_WIDTH * scale}
            onSelect={onSelectEntry}
          />
        )}
      />
      <StageAnchor center={CLOSE_BUTTON_CENTER} scale={scale}>
        <StageButton onPress={onClose}>
          <StageText variant="label" color="pile" size={14 * scale}>
            Show less
          </StageText>
        </StageButton>
      </StageAnchor>
    </StageLayer>
  );
}
