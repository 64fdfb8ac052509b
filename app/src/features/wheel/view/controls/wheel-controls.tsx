import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../ui/controls/icon-button';
import { SPACING } from '../../../../ui/theme';
import { countRimEntries } from '../wheel-contents';
import type { RimState } from '../wheel-types';
import { JumpButtons } from './jump-buttons';
import { Scrubber } from './scrubber';

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  turnRow: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  compactTurnRow: { flexGrow: 1, flexBasis: 184 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
  },
});

function TurnControls({ rim }: { rim: RimState }): ReactNode {
  const { focusIndex, range, motion } = rim;
  return (
    <View style={styles.turnRow}>
      <IconButton
        label="Previous book"
        icon={ChevronLeft}
        isRepeatable
        isDisabled={focusIndex <= range.min}
        onPress={() => motion.turnByCount(-1)}
      />
      <Scrubber rim={rim} />
      <IconButton
        label="Next book"
        icon={ChevronRight}
        isRepeatable
        isDisabled={focusIndex >= range.max}
        onPress={() => motion.turnByCount(1)}
      />
    </View>
  );
}

interface WheelControlsProps {
  rim: RimState;
  /** Uses one row, without the jump buttons, whose targets the scrubber also reaches. */
  isCompact: boolean;
  accessory?: ReactNode;
}

export function WheelControls({
  rim,
  isCompact,
  accessory,
}: WheelControlsProps): ReactNode {
  const canTurn = countRimEntries(rim.contents) > 0;
  return (
    <View style={styles.controls}>
      {canTurn && !isCompact && <TurnControls rim={rim} />}
      <View style={styles.toolbar}>
        {canTurn &&
          (isCompact ? (
            <View style={styles.compactTurnRow}>
              <TurnControls rim={rim} />
            </View>
          ) : (
            <JumpButtons
              contents={rim.contents}
              onJump={rim.motion.turnToIndex}
            />
          ))}
        {accessory}
      </View>
    </View>
  );
}
