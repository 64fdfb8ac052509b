import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import { formatNumber } from '@book-lovers/core/text/format-count';
import {
  formatFinishDate,
  STATE_LABELS,
} from '../../../components/wheel-labels';
import { formatTurn } from '@book-lovers/core/wheel/turns';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, RADIUS, SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useWheel, type Wheel } from '../../../state/wheel/use-wheel';

const STATE_COLORS = {
  pile: 'pile',
  reading: 'danger',
  shelf: 'shelf',
} as const;

const useStyles = createStylesHook((colors) => ({
  labels: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.xs,
  },
  state: { flexGrow: 1 },
  badge: {
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
}));

function describeEntry(entry: WheelEntry, wheel: Wheel): string {
  const { startedOn, finishedOn } = entry;
  switch (entry.state) {
    case 'pile': {
      const { pile, reading, daysPerBook } = wheel;
      const pileIndex = pile.findIndex(({ id }) => id === entry.id);
      const turn = formatTurn({
        pileIndex,
        readingCount: reading.length,
        daysPerBook,
      });
      return pileIndex < 0 ? '' : `No. ${formatNumber(pileIndex + 1)}, ${turn}`;
    }
    case 'reading':
      return [
        startedOn && `Started ${formatPartialDate(startedOn)}`,
        finishedOn && `Last read ${formatPartialDate(finishedOn)}`,
      ]
        .filter(Boolean)
        .join('\n');
    case 'shelf':
      return `Finished ${formatFinishDate(finishedOn)}`;
  }
}

/** Where the book is on the wheel, its turn or date, and its badges. */
export function EntryStatus({ entry }: { entry: WheelEntry }): ReactNode {
  const styles = useStyles();
  const wheel = useWheel();
  const description = describeEntry(entry, wheel);
  useAnnouncement(description);
  const badges = [
    entry.fiveSlot !== null && 'in your five',
    entry.isPrivate && 'private',
    wheel.pendingEntryIds.has(entry.id) && 'pending',
  ].filter((badge) => badge !== false);

  return (
    <View>
      <View style={styles.labels}>
        <Text
          variant="overline"
          color={STATE_COLORS[entry.state]}
          style={styles.state}
        >
          {STATE_LABELS[entry.state]}
        </Text>
        {badges.map((badge) => (
          <View key={badge} style={styles.badge}>
            <Text variant="caption" color="textMuted">
              {badge}
            </Text>
          </View>
        ))}
      </View>
      {description !== '' && <Text variant="prose">{description}</Text>}
    </View>
  );
}
