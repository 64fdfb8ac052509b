import { formatCount } from '@book-lovers/core/text/format-count';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COVER_ASPECT_RATIO } from '../../../../ui/cover/cover';
import { shortenTitle } from '../../../../ui/cover/cover-design';
import { Icon } from '../../../../ui/controls/icon';
import { createStylesHook } from '../../../../ui/theme';
import { ORIGIN } from '../geometry/stage-geometry';
import type { WheelContents } from '../wheel-contents';
import type { OwnerActions, SelectEntry } from '../wheel-types';
import { CoverButton } from './cover-button';
import { EmptySlot } from './empty-slot';
import { StageButton } from './stage-button';
import { StageAnchor, StageLayer } from './stage-layout';
import { StageText } from './stage-text';

/** The tiles for one, two and three books. The first is the largest, and in front. */
const TILE_LAYOUTS = [
  [{ x: 0, width: 82 }],
  [
    { x: -33, width: 80 },
    { x: 43, width: 60 },
  ],
  [
    { x: 0, width: 76 },
    { x: -52, width: 52 },
    { x: 52, width: 52 },
  ],
];
const MAX_TILE_COUNT = TILE_LAYOUTS.length;
const TILE_CENTER_Y = -8;
const MORE_TILE = { x: 60, width: 36 };
const EMPTY_SLOT_WIDTH = 64;
/** Below this scale, the caption's minimum font size overlaps the five. */
const MIN_CAPTION_SCALE = 0.65;
const CAPTION_CENTER = { x: 0, y: 73 };

const useStyles = createStylesHook((colors) => ({
  moreTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));

interface ReadingCenterProps {
  contents: WheelContents;
  scale: number;
  ownerActions?: OwnerActions;
  onSelectEntry: SelectEntry;
  onShowAll: () => void;
}

function ReadingTiles({
  contents,
  scale,
  onSelectEntry,
  onShowAll,
}: ReadingCenterProps): ReactNode {
  const styles = useStyles();
  const { reading } = contents;
  const visibleEntries =
    reading.length > MAX_TILE_COUNT
      ? reading.slice(0, MAX_TILE_COUNT - 1)
      : reading;
  const hiddenCount = reading.length - visibleEntries.length;
  const tiles =
    TILE_LAYOUTS[Math.min(reading.length, MAX_TILE_COUNT) - 1] ?? [];
  const moreTileWidth = MORE_TILE.width * scale;

  return (
    <>
      {tiles.map(({ x, width }, index) => {
        const entry = visibleEntries[index];
        return (
          entry && (
            <StageAnchor
              key={entry.id}
              center={{ x, y: TILE_CENTER_Y }}
              scale={scale}
              zIndex={MAX_TILE_COUNT - index}
            >
              <CoverButton
                contents={contents}
                entry={entry}
                width={width * scale}
                onSelect={onSelectEntry}
              />
            </StageAnchor>
          )
        );
      })}
      {hiddenCount > 0 && (
        <StageAnchor
          center={{ x: MORE_TILE.x, y: TILE_CENTER_Y }}
          scale={scale}
        >
          <StageButton
            aria-label={`Show ${formatCount(hiddenCount, 'more book')}`}
            onPress={onShowAll}
          >
            <View
              style={[
                styles.moreTile,
                { width: moreTileWidth, aspectRatio: COVER_ASPECT_RATIO },
              ]}
            >
              <StageText variant="name" size={15 * scale}>
                +{hiddenCount}
              </StageText>
            </View>
          </StageButton>
        </StageAnchor>
      )}
    </>
  );
}

/** With no book being read, the owner is offered the front of the pile. */
function EmptyCenter({
  contents,
  scale,
  ownerActions,
}: ReadingCenterProps): ReactNode {
  const [nextEntry] = contents.pile;
  if (!ownerActions) {
    return <Icon glyph={BookOpen} size={34 * scale} color="border" />;
  }
  if (!nextEntry) {
    return (
      <EmptySlot
        label="Choose what you are reading now"
        color="outline"
        width={EMPTY_SLOT_WIDTH * scale}
        onPress={() => ownerActions.onAddBook('reading')}
      >
        <StageText variant="quote" color="textMuted" size={12 * scale}>
          {'reading\nnow'}
        </StageText>
      </EmptySlot>
    );
  }
  const title = shortenTitle(nextEntry.book.title);
  return (
    <StageButton
      aria-label={`Start your next book, ${title}`}
      onPress={() => ownerActions.onStartReading(nextEntry.id)}
      style={{ width: 128 * scale, gap: 3 * scale }}
    >
      <Icon glyph={BookOpen} size={28 * scale} color="pile" />
      <StageText variant="label" color="pile" size={12 * scale}>
        Start your next book
      </StageText>
      <StageText variant="name" size={14 * scale} numberOfLines={2}>
        {title}
      </StageText>
    </StageButton>
  );
}

export function ReadingCenter(props: ReadingCenterProps): ReactNode {
  const { contents, scale } = props;
  return (
    <StageLayer label="Reading">
      {contents.reading.length === 0 ? (
        <StageAnchor center={ORIGIN} scale={scale}>
          <EmptyCenter {...props} />
        </StageAnchor>
      ) : (
        <>
          {scale >= MIN_CAPTION_SCALE && (
            <StageAnchor center={CAPTION_CENTER} scale={scale}>
              <StageText
                aria-hidden
                variant="quote"
                color="textMuted"
                size={12 * scale}
              >
                reading
              </StageText>
            </StageAnchor>
          )}
          <ReadingTiles {...props} />
        </>
      )}
    </StageLayer>
  );
}
