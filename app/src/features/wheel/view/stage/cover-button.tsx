import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Cover, COVER_ASPECT_RATIO } from '../../../../ui/cover/cover';
import { createStylesHook, useColors } from '../../../../ui/theme';
import { PendingBadge, SharedBadge } from '../entry-badges';
import { formatEntryLabel } from '../entry-labels';
import { SHADOW_COLOR } from '../lighting';
import {
  getEntryMarks,
  type DisplayedEntry,
  type WheelContents,
} from '../wheel-contents';
import type { SelectEntry } from '../wheel-types';
import { StageButton } from './stage-button';

const useStyles = createStylesHook((colors) => ({
  book: { borderRadius: 2, boxShadow: `0 2px 6px ${SHADOW_COLOR}` },
  frame: {
    position: 'absolute',
    borderRadius: 3,
    backgroundColor: colors.surface,
  },
  pending: {
    position: 'absolute',
    left: -20,
    right: -20,
    bottom: '9%',
    alignItems: 'center',
  },
  shared: { position: 'absolute', right: '-9%', top: '-6%' },
}));

interface CoverButtonProps {
  contents: WheelContents;
  entry: DisplayedEntry;
  pileIndex?: number;
  width: number;
  isFocusable?: boolean;
  onSelect: SelectEntry;
}

/** A cover on the stage, with its frame and badges. */
export const CoverButton = memo(function CoverButton({
  contents,
  entry,
  pileIndex,
  width,
  isFocusable = true,
  onSelect,
}: CoverButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const bookRef = useRef<View>(null);
  const { isInFive, isPending, isShared } = getEntryMarks(contents, entry);
  const frameWidth = Math.max(2, width * 0.04);
  const frameStyle = {
    inset: -frameWidth * 1.3,
    borderWidth: frameWidth,
    borderColor: isInFive ? colors.gold : colors.pile,
  };

  function selectEntry(): void {
    bookRef.current?.measureInWindow((left, y, boundsWidth, height) => {
      // The bounds of a tilted cover are wider than the cover.
      const width = height * COVER_ASPECT_RATIO;
      const x = left + (boundsWidth - width) / 2;
      onSelect({ entryId: entry.id, originRect: { x, y, width, height } });
    });
  }

  return (
    <StageButton
      aria-label={formatEntryLabel(contents, entry, pileIndex)}
      tabIndex={isFocusable ? 0 : -1}
      onPress={selectEntry}
    >
      <View ref={bookRef} collapsable={false} style={styles.book}>
        {(isInFive || isShared) && <View style={[styles.frame, frameStyle]} />}
        <Cover book={entry.book} width={width} />
        {isShared && (
          <View style={styles.shared}>
            <SharedBadge size={Math.max(15, width * 0.28)} />
          </View>
        )}
        {isPending && (
          <View style={styles.pending}>
            <PendingBadge fontSize={Math.max(9, width * 0.16)} />
          </View>
        )}
      </View>
    </StageButton>
  );
});
