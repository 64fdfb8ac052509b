import { FIVE_SLOT_COUNT } from '@book-lovers/core/limits';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../ui/controls/icon';
import { createStylesHook, RADIUS } from '../../../../ui/theme';
import { FIVE_RING_RADIUS, getPolarPoint } from '../geometry/stage-geometry';
import type { WheelContents } from '../wheel-contents';
import type { SelectEntry } from '../wheel-types';
import { CoverButton } from './cover-button';
import { EmptySlot } from './empty-slot';
import { StageButton } from './stage-button';
import { StageAnchor, StageLayer } from './stage-layout';
import { StageText } from './stage-text';

const COVER_WIDTH = 29;
const PLATE_CENTER = getPolarPoint(180, FIVE_RING_RADIUS + 2);

const useStyles = createStylesHook((colors) => ({
  plate: {
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.surface,
  },
}));

interface FiveRingProps {
  contents: WheelContents;
  scale: number;
  onSelectEntry: SelectEntry;
  onEditFive?: () => void;
}

/** The five, upright on the gold ring, and the plate that opens their editor. */
export function FiveRing({
  contents,
  scale,
  onSelectEntry,
  onEditFive,
}: FiveRingProps): ReactNode {
  const styles = useStyles();
  const width = COVER_WIDTH * scale;
  const plate = (
    <View style={[styles.plate, { paddingHorizontal: 7 * scale }]}>
      <StageText variant="name" size={11 * scale}>
        {onEditFive ? 'My five' : 'Five'}
      </StageText>
    </View>
  );

  return (
    <StageLayer label="Five">
      {contents.five.map((entry, index) => (
        <StageAnchor
          key={index}
          center={getPolarPoint(
            (index * 360) / FIVE_SLOT_COUNT,
            FIVE_RING_RADIUS,
          )}
          scale={scale}
        >
          {entry && (
            <CoverButton
              contents={contents}
              entry={entry}
              width={width}
              onSelect={onSelectEntry}
            />
          )}
          {!entry && onEditFive && (
            <EmptySlot
              label={`Fill slot ${index + 1} of your five`}
              color="gold"
              width={width}
              onPress={onEditFive}
            >
              <Icon glyph={Award} size={15 * scale} color="gold" />
            </EmptySlot>
          )}
        </StageAnchor>
      ))}
      <StageAnchor center={PLATE_CENTER} scale={scale}>
        {onEditFive ? (
          <StageButton aria-label="Edit my five" onPress={onEditFive}>
            {plate}
          </StageButton>
        ) : (
          plate
        )}
      </StageAnchor>
    </StageLayer>
  );
}
