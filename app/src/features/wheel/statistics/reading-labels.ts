import { formatNumber } from '@book-lovers/core/text/format-count';
import { format } from 'date-fns/format';
import type { ReadingSummary } from './summarize-reading';

export interface Figure {
  value: string;
  label: string;
}

export function formatMonthName(monthIndex: number): string {
  return format(new Date(2000, monthIndex), 'MMMM');
}

/** The headline numbers that are known. "+" marks a page count with books left out. */
export function listFigures({
  finishCount,
  pageCount,
  unknownLengthCount,
  meanRating,
}: ReadingSummary): Figure[] {
  const figures = [
    {
      value: formatNumber(finishCount),
      label: finishCount === 1 ? 'book' : 'books',
    },
  ];
  if (pageCount > 0) {
    const suffix = unknownLengthCount > 0 ? '+' : '';
    figures.push({ value: formatNumber(pageCount) + suffix, label: 'pages' });
  }
  if (meanRating !== null) {
    figures.push({ value: meanRating.toFixed(1), label: 'stars on average' });
  }
  return figures;
}
