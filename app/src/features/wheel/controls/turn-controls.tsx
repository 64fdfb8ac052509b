import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import { SPACING } from '../../../ui/theme';
import type { RimState } from '../wheel-types';
import { Scrubber } from './scrubber';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
});

export function TurnControls({ rim }: { rim: RimState }): ReactNode {
  const { focusIndex, range, motion } = rim;
  return (
    <View style={styles.row}>
      <IconButton
        label="Previous book"
        icon={ChevronLeft}
        isDisabled={focusIndex <= range.min}
        onPress={() => motion.turnByCount(-1)}
      />
      <Scrubber rim={rim} />
      <IconButton
        label="Next book"
        icon={ChevronRight}
        isDisabled={focusIndex >= range.max}
        onPress={() => motion.turnByCount(1)}
      />
    </View>
  );
}
