import { Skia } from '@shopify/react-native-skia';
import { LIGHT_COLORS } from '../../../ui/theme';
import { CARD_MARGIN, CARD_SIZE, drawLine } from '../share-card/card-lines';
import type { CardCanvas } from '../share-card/card-text';
import type { CardContent } from '../share-card/draw-card';
import { createFill } from '../share-card/paints';
import { formatMonthName, listFigures } from './reading-labels';
import type { ReadingSummary } from './summarize-reading';

const COVER_COUNT = 5;
const FIGURES_Y = 724;
const CHART = { left: 168, step: 62, barWidth: 42, baseY: 972, height: 126 };
const MIN_BAR_HEIGHT = 4;

export interface SharedYear {
  displayName: string;
  inviteLink: string;
  year: number;
  summary: ReadingSummary;
}

function drawFigures(card: CardCanvas, summary: ReadingSummary): void {
  const figures = listFigures(summary);
  const width = (CARD_SIZE.width - 2 * CARD_MARGIN) / figures.length;
  figures.forEach(({ value, label }, index) => {
    const column = {
      x: CARD_MARGIN + (index + 0.5) * width,
      width,
      align: 'center',
    } as const;
    drawLine(card, 'name', FIGURES_Y, value, column);
    drawLine(card, 'intro', FIGURES_Y + 66, label, column);
  });
}

function drawMonthChart(card: CardCanvas, counts: number[]): void {
  const maxCount = Math.max(1, ...counts);
  counts.forEach((count, monthIndex) => {
    const x = CHART.left + (monthIndex + 0.5) * CHART.step;
    const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * CHART.height);
    const bar = Skia.XYWHRect(
      x - CHART.barWidth / 2,
      CHART.baseY - height,
      CHART.barWidth,
      height,
    );
    card.canvas.drawRRect(
      Skia.RRectXY(bar, 4, 4),
      createFill(count > 0 ? LIGHT_COLORS.shelf : LIGHT_COLORS.border),
    );
    drawLine(
      card,
      'author',
      CHART.baseY + 22,
      formatMonthName(monthIndex).slice(0, 3),
      { x, width: CHART.step, align: 'center' },
    );
  });
}

function formatTopAuthor({ topAuthors }: ReadingSummary): string {
  return topAuthors[0] ? `Most read: ${topAuthors[0].author}` : '';
}

export function createYearCard({
  displayName,
  inviteLink,
  year,
  summary,
}: SharedYear): CardContent {
  return {
    intro: `${year} in books`,
    headline: displayName,
    books: summary.rankedEntries.slice(0, COVER_COUNT).map(({ book }) => book),
    frameColor: 'shelf',
    drawBody(card) {
      drawFigures(card, summary);
      drawMonthChart(card, summary.countsByMonth);
      drawLine(card, 'title', 1052, formatTopAuthor(summary));
    },
    question: 'What did you read?',
    inviteLink,
  };
}

export function formatSharedYear({
  displayName,
  inviteLink,
  year,
  summary,
}: SharedYear): string {
  const figures = listFigures(summary).map(
    ({ value, label }) => `${value} ${label}`,
  );
  const titles = summary.rankedEntries
    .slice(0, COVER_COUNT)
    .map(({ book }) => book.title);
  return [
    `${year} in books: ${displayName}`,
    figures.join(', '),
    titles.join('\n'),
    formatTopAuthor(summary),
    `What did you read? Join me on Book Lovers Social: ${inviteLink}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
