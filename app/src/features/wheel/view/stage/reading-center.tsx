import { formatCount } from '@book-lovers/core/text/format-count';
import { MAX_PROGRESS } from '@book-lovers/core/wheel/wheel-entry';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COVER_ASPECT_RATIO } from '../../../../ui/cover/cover';
import { shortenTitle } from '../../../../ui/cover/cover-design';
import { Icon } from '../../../../ui/controls/icon';
import { createStylesHook, RADIUS } from '../../../../ui/theme';
import { ORIGIN } from '../geometry/stage-geometry';
import type { WheelContents } from '../wheel-contents';
import type { OwnerActions, SelectEntry } from '../wheel-types';
import { CoverButton } from './cover-button';
import { EmptySlot } from './empty-slot';
import { StageButton } from './stage-button';
import { StageAnchor, StageLayer } from './stage-layout';
import { StageText } from './stage-text';

/** The cover width for one, two and three tiles. */
const COVER_WIDTHS = [64, 54, 40] as const;
const MAX_TILE_COUNT = COVER_WIDTHS.length;
const TILES_CENTER = { x: 0, y: -6 };
/** Below this scale, the caption's minimum font size overlaps the five. */
const MIN_CAPTION_SCALE = 0.65;
const CAPTION_CENTER = { x: 0, y: 61 };

const useStyles = createStylesHook((colors) => ({
  tiles: { flexDirection: 'row', alignItems: 'center' },
  tile: { alignItems: 'center' },
  moreTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  progressTrack: {
    position: 'absolute',
    bottom: -7,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  progressBar: {
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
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
  const width = (COVER_WIDTHS[reading.length - 1] ?? COVER_WIDTHS[2]) * scale;

  return (
    <View style={[styles.tiles, { gap: 6 * scale }]}>
      {visibleEntries.map((entry) => (
        <View key={entry.id} style={[styles.tile, { width }]}>
          <CoverButton
            contents={contents}
            entry={entry}
            width={width}
            onSelect={onSelectEntry}
          />
          {entry.progress ? (
            <View style={[styles.progressTrack, { width }]}>
              <View
                style={[
                  styles.progressBar,
                  { width: (width * entry.progress) / MAX_PROGRESS },
                ]}
              />
            </View>
          ) : null}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.tile, { width }]}>
          <StageButton
            aria-label={`Show ${formatCount(hiddenCount, 'more book')}`}
            onPress={onShowAll}
          >
            <View
              style={[
                styles.moreTile,
                { width, height: width / COVER_ASPECT_RATIO },
              ]}
            >
              <StageText variant="name" size={15 * scale}>
                +{hiddenCount}
              </StageText>
            </View>
          </StageButton>
        </View>
      )}
    </View>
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
        width={COVER_WIDTHS[0] * scale}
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
          <StageAnchor center={TILES_CENTER} scale={scale}>
            <ReadingTiles {...props} />
          </StageAnchor>
        </>
      )}
    </StageLayer>
  );
}
