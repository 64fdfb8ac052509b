import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/controls/text';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { SPACING } from '../../../ui/theme';
import { BarChart, type Bar } from './bar-chart';
import { CountRow } from './count-row';
import { FavoriteBooks } from './favorite-books';
import type { Period } from './period-picker';
import { formatMonthName, listFigures } from './reading-labels';
import {
  listYears,
  summarizeReading,
  type Finish,
  type ReadingSummary,
} from './summarize-reading';

const MAX_YEAR_BAR_COUNT = 12;

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
});

function listMonthBars({ countsByMonth }: ReadingSummary): Bar[] {
  return countsByMonth.map((count, monthIndex) => {
    const name = formatMonthName(monthIndex);
    return { name, shortName: name.slice(0, 1), count };
  });
}

function listYearBars(finishes: Finish[]): Bar[] {
  return listYears(finishes)
    .slice(0, MAX_YEAR_BAR_COUNT)
    .reverse()
    .map((year) => ({
      name: String(year),
      shortName: `’${String(year).slice(2)}`,
      count: finishes.filter((finish) => finish.year === year).length,
    }));
}

/** Says what the figures include or leave out. */
function formatFootnote(finishes: Finish[], summary: ReadingSummary): string {
  const rereadCount = summary.finishCount - summary.rankedEntries.length;
  const undatedCount = finishes.filter(({ year }) => year === null).length;
  return [
    rereadCount > 0 && `Includes ${formatCount(rereadCount, 're-read')}.`,
    undatedCount > 0 &&
      `${formatCount(undatedCount, 'read has', 'reads have')} no date.`,
    summary.pageCount > 0 &&
      summary.unknownLengthCount > 0 &&
      `${formatCount(summary.unknownLengthCount, 'book has', 'books have')} no page count.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface PeriodSummaryProps {
  period: Period;
  allFinishes: Finish[];
}

export function PeriodSummary({
  period,
  allFinishes,
}: PeriodSummaryProps): ReactNode {
  const isAllTime = period === 'allTime';
  const finishes = isAllTime
    ? allFinishes
    : allFinishes.filter(({ year }) => year === period);
  const summary = summarizeReading(finishes);
  const bars = isAllTime ? listYearBars(finishes) : listMonthBars(summary);
  const footnote = formatFootnote(finishes, summary);

  return (
    <>
      <View style={styles.figures}>
        {listFigures(summary).map(({ value, label }) => (
          <View
            key={label}
            style={styles.figure}
            accessible
            role="img"
            aria-label={`${value} ${label}`}
          >
            <Text variant="title">{value}</Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {bars.length > 0 && (
        <BarChart
          label={isAllTime ? 'Books by year' : 'Books by month'}
          bars={bars}
        />
      )}
      {footnote !== '' && (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      )}
      {summary.favorites.length > 0 && (
        <FavoriteBooks entries={summary.favorites} />
      )}
      {summary.topAuthors.length > 0 && (
        <View>
          <SectionHeading title="Most-read authors" />
          {summary.topAuthors.map(({ author, bookCount }) => (
            <CountRow
              key={author}
              label={author}
              value={formatCount(bookCount, 'book')}
            />
          ))}
        </View>
      )}
    </>
  );
}
