import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ReactNode } from 'react';
import { Text } from '../../../ui/controls/text';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../ui/theme';
import { useShowToast } from '../../../ui/overlays/toast';
import { Touchable } from '../../../ui/controls/touchable';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { QuarterMeter, QuarterSheet } from './quarter-sheet';

/** Indexed by an entry's `progress`. */
const PROGRESS_LABELS = [
  'Just started',
  'A quarter in',
  'Halfway',
  'Three quarters in',
  'At the end',
];

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
}));

/** Shows and sets how far the member is through a book that they are reading. */
export function ProgressButton({ entry }: { entry: WheelEntry }): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const { setProgress } = useWheelActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = PROGRESS_LABELS[entry.progress];

  async function saveProgress(progress: number): Promise<void> {
    const refusal = await setProgress(entry.id, progress);
    if (refusal) {
      showToast({ message: refusal });
    }
  }

  return (
    <>
      <Touchable
        aria-label={`Your progress: ${label}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <QuarterMeter quarterCount={entry.progress} />
        <Text variant="caption">{label}</Text>
      </Touchable>
      {isSheetOpen && (
        <QuarterSheet
          title="How far are you?"
          description="Spoilers for what you haven't reached stay folded. Only you see this."
          labels={PROGRESS_LABELS}
          value={entry.progress}
          onChange={(progress) => void saveProgress(progress)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
