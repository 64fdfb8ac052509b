import type { BookSummary } from '@book-lovers/core/books/book-summary';
import { joinTitle } from '@book-lovers/core/books/matching/title-wording';
import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { BookRow } from '../../components/book-row';
import { Text } from '../../ui/controls/text';

const SHORT_ID_LENGTH = 4;

interface BookSummaryRowProps {
  summary: BookSummary;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Duplicates can agree on everything else, so this ends with a part of the id. */
export function formatDistinction({
  book,
  isMemberMade,
  holderCount,
}: BookSummary): string {
  return [
    book.year,
    isMemberMade ? 'added by a member' : 'from a catalogue',
    `on ${formatCount(holderCount, 'wheel')}`,
    `#${book.id.slice(0, SHORT_ID_LENGTH)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function BookSummaryRow({
  summary,
  ...rowProps
}: BookSummaryRowProps): ReactNode {
  const book = {
    ...summary.book,
    title: joinTitle(summary.book),
    series: null,
  };
  return (
    <BookRow book={book} {...rowProps}>
      <Text variant="caption" color="textMuted">
        {formatDistinction(summary)}
      </Text>
    </BookRow>
  );
}
