import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSeries } from '../../../components/wheel-labels';
import { Cover } from '../../../ui/cover/cover';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1, gap: SPACING.xs },
});

interface PromptedBookProps {
  entry: WheelEntry;
  promptNumber: number;
  promptCount: number;
}

export function PromptedBook({
  entry,
  promptNumber,
  promptCount,
}: PromptedBookProps): ReactNode {
  const { book } = entry;
  const series = formatSeries(book);
  const pileDate = formatPartialDate(toLocalDate(new Date(entry.movedAt)));
  useAnnouncement(book.title);

  return (
    <View style={styles.row}>
      <Cover book={book} width={96} />
      <View role="status" style={styles.details}>
        {promptCount > 1 && (
          <Text variant="overline" color="textMuted">
            {promptNumber} of {promptCount}
          </Text>
        )}
        <Text variant="name" numberOfLines={3}>
          {book.title}
        </Text>
        {series !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {series}
          </Text>
        )}
        <Text color="textMuted" numberOfLines={2}>
          {book.authors.join(', ')}
        </Text>
        <Text variant="caption" color="pile">
          On your pile since {pileDate}
        </Text>
      </View>
    </View>
  );
}
