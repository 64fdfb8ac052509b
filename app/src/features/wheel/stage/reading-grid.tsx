import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../../ui/button';
import { createStylesHook, RADIUS } from '../../../ui/theme';
import {
  FACE_RADIUS,
  getCenteredFrame,
  ORIGIN,
  scaleSize,
} from '../geometry/stage-geometry';
import type { WheelContents } from '../wheel-contents';
import type { SelectEntry } from '../wheel-types';
import { CoverButton } from './cover-button';
import { StageText } from './stage-text';

const FACE_SIZE = { width: 2 * FACE_RADIUS, height: 2 * FACE_RADIUS };
/** Two rows and the top of a third, which shows that the grid scrolls. */
const GRID_SIZE = { width: 190, height: 164 };
const COLUMN_COUNT = 3;
const COVER_WIDTH = 45;
const GAP = 7;

const useStyles = createStylesHook((colors) => ({
  face: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  grid: { flexGrow: 0 },
  row: { justifyContent: 'center' },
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
  const gap = GAP * scale;
  return (
    <View
      role="group"
      aria-label="Reading"
      style={[
        styles.face,
        getCenteredFrame(ORIGIN, scaleSize(FACE_SIZE, scale), scale),
      ]}
    >
      <StageText variant="name" size={15 * scale}>
        Reading now
      </StageText>
      <FlatList
        data={contents.reading}
        numColumns={COLUMN_COUNT}
        style={[styles.grid, scaleSize(GRID_SIZE, scale)]}
        columnWrapperStyle={[styles.row, { gap, paddingTop: gap }]}
        renderItem={({ item }) => (
          <CoverButton
            contents={contents}
            entry={item}
            width={COVER_WIDTH * scale}
            onSelect={onSelectEntry}
          />
        )}
      />
      <Button label="Show less" variant="plain" isCompact onPress={onClose} />
    </View>
  );
}
