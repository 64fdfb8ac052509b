import { hasFinishedBefore } from '@book-lovers/core/wheel/reads';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { ProgressBar } from '../../../components/progress-bar';
import { StarsInput } from '../../../components/stars';
import {
  formatProgress,
  getProgressFraction,
} from '../../../components/wheel-labels';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { EntryNote } from './entry-note';

const styles = StyleSheet.create({
  progress: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: SPACING.xl,
  },
});

export function EntryRating({ entry }: { entry: WheelEntry }): ReactNode {
  const { submitChange, refusal } = useInlineSubmit();
  return (
    <>
      <StarsInput
        value={entry.rating}
        onChange={(rating) =>
          void submitChange({ type: 'setRating', entryId: entry.id, rating })
        }
      />
      <InlineRefusal refusal={refusal} />
    </>
  );
}

function describeAudience(entry: WheelEntry, isShared: boolean): string {
  return isShared && !entry.isPrivate && entry.state !== 'stopped'
    ? 'Shown to members'
    : 'Only you see this';
}

interface EntryRecordProps {
  entry: WheelEntry;
  onEditProgress: () => void;
}

/** The member's progress, stars, note, review and tags. */
export function EntryRecord({
  entry,
  onEditProgress,
}: EntryRecordProps): ReactNode {
  const progressText = formatProgress(entry) ?? 'mark your place';
  const canRate =
    entry.state !== 'pile' || entry.rating !== null || hasFinishedBefore(entry);
  const reviewLabel = entry.isReviewSpoiler
    ? 'Review, with spoilers'
    : 'Review';

  return (
    <>
      {entry.state === 'reading' && (
        <Touchable
          aria-label={`Progress: ${progressText}`}
          onPress={onEditProgress}
          style={styles.progress}
        >
          <ProgressBar fraction={getProgressFraction(entry)} />
          <Text variant="quote" color="danger" align="center">
            {progressText}
          </Text>
        </Touchable>
      )}
      {canRate && <EntryRating entry={entry} />}
      {entry.note !== null && (
        <EntryNote
          note={entry.note}
          caption={`Note · ${describeAudience(entry, entry.isNoteShared)}`}
        />
      )}
      {entry.review !== null && (
        <EntryNote
          note={entry.review}
          caption={`${reviewLabel} · ${describeAudience(entry, entry.isReviewShared)}`}
        />
      )}
      {entry.tags.length > 0 && (
        <Text variant="caption" color="shelf" align="center" numberOfLines={2}>
          {entry.tags.join(' · ')}
        </Text>
      )}
    </>
  );
}
