import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { formatCount } from '@book-lovers/core/text/format-count';
import {
  listPaceSamples,
  MIN_PACE_SAMPLE_COUNT,
} from '@book-lovers/core/wheel/pace';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWheel } from '../../../state/wheel/use-wheel';
import { MenuRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { Sheet } from '../../../ui/overlays/sheet';
import { CountRow } from './count-row';

/** The pace that dates the pile, and the reads that it comes from. */
export function PaceSection({ entries }: { entries: WheelEntry[] }): ReactNode {
  const { daysPerBook } = useWheel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const samples = listPaceSamples(entries, toLocalDate(new Date())).sort(
    (first, second) => first.dayCount - second.dayCount,
  );
  const pace = `${formatCount(Math.round(daysPerBook), 'day')} a book`;

  return (
    <View>
      <SectionHeading title="Pace" />
      {samples.length < MIN_PACE_SAMPLE_COUNT ? (
        <Text color="textMuted">
          Your pile assumes {pace}, until {MIN_PACE_SAMPLE_COUNT} books of the
          last 12 months have both a start day and a finish day.
        </Text>
      ) : (
        <MenuRow
          label={`About ${pace}`}
          description={`The middle one of your ${samples.length} dated reads in the last 12 months. It sets the dates on your pile.`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Behind your pace" onClose={() => setIsSheetOpen(false)}>
          <Text color="textMuted">
            If one looks wrong, correct its dates on the back of the book.
          </Text>
          <View>
            {samples.map(({ entry, dayCount }, index) => (
              <CountRow
                key={index}
                label={entry.book.title}
                value={
                  dayCount === 0 ? 'Same day' : formatCount(dayCount, 'day')
                }
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
