import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { useContentWidth } from '../../../ui/layout/use-content-width';
import { QueryFallback } from '../../../components/query-fallback';
import { useSyncWheel, useWheel } from '../../../state/wheel/use-wheel';
import { FiveSlot } from './five-slot';
import { SlotSheet } from './slot-sheet';

const COLUMN_COUNT = 3;
const COLUMN_GAP = SPACING.md;
/** Both rows then fit a laptop's window. */
const MAX_SLOT_WIDTH = 110;

const styles = StyleSheet.create({
  heading: { marginTop: 'auto', paddingHorizontal: SPACING.xl },
  hint: { marginBottom: 'auto' },
  slots: {
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: COLUMN_GAP,
    rowGap: SPACING.lg,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

export function FiveScreen({ navigation }: ScreenProps<'Five'>): ReactNode {
  const { five, status, error, pendingEntryIds } = useWheel();
  const syncWheel = useSyncWheel();
  const [openSheet, setOpenSheet] = useState<{ slot?: number } | null>(null);
  const rowWidth = useContentWidth() - 2 * SCREEN_MARGIN + COLUMN_GAP;
  const slotWidth = Math.min(
    Math.floor(rowWidth / COLUMN_COUNT) - COLUMN_GAP,
    MAX_SLOT_WIDTH,
  );
  const gridWidth = COLUMN_COUNT * (slotWidth + COLUMN_GAP);
  const isEmpty = five.every((entry) => entry === null);

  if (status !== 'ready') {
    return (
      <Screen title="My five">
        <QueryFallback query={{ error, refetch: syncWheel }} />
      </Screen>
    );
  }
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label="Add to five"
        icon={Plus}
        variant={isEmpty ? 'primary' : 'secondary'}
        style={styles.button}
        onPress={() => setOpenSheet({})}
      />
      <Button
        label="Share"
        icon={Share}
        variant={isEmpty ? 'secondary' : 'primary'}
        isDisabled={isEmpty}
        style={styles.button}
        onPress={() => navigation.navigate('ShareFive')}
      />
    </View>
  );
  return (
    <Screen title="My five" isScrollable footer={buttons}>
      <Text variant="heading" align="center" style={styles.heading}>
        Five books that say something about you
      </Text>
      <View style={[styles.slots, { width: gridWidth }]}>
        {five.map((entry, index) => (
          <FiveSlot
            key={index}
            slot={index + 1}
            entry={entry}
            isPending={entry !== null && pendingEntryIds.has(entry.id)}
            width={slotWidth}
            onPress={() => setOpenSheet({ slot: index + 1 })}
          />
        ))}
      </View>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.hint}
      >
        Members see these framed in gold on your wheel.{'\n'}Tap one to move or
        replace it.
      </Text>
      {openSheet && (
        <SlotSheet slot={openSheet.slot} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
