import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { Cover } from '../ui/cover/cover';
import { ListRow, type ListRowProps } from '../ui/controls/list-row';
import { Text } from '../ui/controls/text';
import { formatSeries } from './wheel-labels';

interface BookRowProps extends Omit<ListRowProps, 'leading'> {
  book: Pick<Book, 'title' | 'authors' | 'coverUrl'> &
    Partial<Pick<Book, 'series' | 'seriesNumber'>>;
  /** Follows the authors on their line, such as a year. */
  detail?: string | null;
}

/** A cover, a title, its series and its authors. The children are further lines. */
export function BookRow({
  book,
  detail,
  children,
  ...rowProps
}: BookRowProps): ReactNode {
  const byline = [book.authors.join(', '), detail].filter(Boolean).join(' · ');
  const series = formatSeries(book);
  return (
    <ListRow leading={<Cover book={book} width={44} />} {...rowProps}>
      <Text variant="name" numberOfLines={2}>
        {book.title}
      </Text>
      {series !== null && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {series}
        </Text>
      )}
      {byline !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {byline}
        </Text>
      )}
      {children}
    </ListRow>
  );
}
