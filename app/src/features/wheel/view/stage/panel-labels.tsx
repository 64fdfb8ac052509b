import { formatNumber } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { getPolarPoint } from '../geometry/stage-geometry';
import { countEntries, countRimEntries } from '../wheel-contents';
import type { RimState } from '../wheel-types';
import { StageAnchor } from './stage-layout';
import { StageText } from './stage-text';

const BOOKEND_CENTER = getPolarPoint(180, 161);
/** With more books, a cover can turn over a sector's name. */
const MAX_ENTRY_COUNT_WITH_NAMES = 6;
const SECTOR_LABEL_RADIUS = 167;
const SECTOR_LABELS = [
  { state: 'shelf', angle: 191 },
  { state: 'pile', angle: 170 },
] as const;

interface BookendLabelProps {
  bookCount: number;
  scale: number;
}

function BookendLabel({ bookCount, scale }: BookendLabelProps): ReactNode {
  return (
    <StageAnchor center={BOOKEND_CENTER} scale={scale}>
      <StageText variant="name" size={21 * scale}>
        {formatNumber(bookCount)}
      </StageText>
      <StageText variant="quote" color="textMuted" size={12 * scale}>
        books
      </StageText>
    </StageAnchor>
  );
}

function SectorLabels({ scale }: { scale: number }): ReactNode {
  return SECTOR_LABELS.map(({ state, angle }) => (
    <StageAnchor
      key={state}
      center={getPolarPoint(angle, SECTOR_LABEL_RADIUS)}
      scale={scale}
    >
      <StageText
        aria-hidden
        variant="quote"
        color={state}
        size={18 * scale}
        style={{ transform: [{ rotate: `${angle - 180}deg` }] }}
      >
        {state}
      </StageText>
    </StageAnchor>
  ));
}

interface PanelLabelsProps {
  rim: RimState;
  scale: number;
}

/** The text at the bottom of the rim: the book count, or the names of the sectors. */
export function PanelLabels({ rim, scale }: PanelLabelsProps): ReactNode {
  if (rim.layout.hasSpines) {
    return (
      <BookendLabel bookCount={countEntries(rim.contents)} scale={scale} />
    );
  }
  const hasSpace = countRimEntries(rim.contents) <= MAX_ENTRY_COUNT_WITH_NAMES;
  return hasSpace && <SectorLabels scale={scale} />;
}
