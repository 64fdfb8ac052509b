import { daysInWeek, daysInYear, monthsInYear } from 'date-fns/constants';
import { formatCount } from '../text/format-count';

/** The pace until the server has computed one. */
export const DEFAULT_DAYS_PER_BOOK = 21;

const MAX_WEEK_COUNT = 8;
const MAX_MONTH_COUNT = 24;
const UP_NEXT = 'up next';
const UNIT_ABBREVIATIONS = { week: 'wk', month: 'mo', year: 'yr' };

export interface TurnInput {
  /** Zero-based index in the ordered pile. */
  pileIndex: number;
  readingCount: number;
  daysPerBook: number;
}

interface Duration {
  count: number;
  unit: keyof typeof UNIT_ABBREVIATIONS;
}

/** Returns null when no book is ahead of this one. */
function estimateWait(turn: TurnInput): Duration | null {
  const dayCount = (turn.pileIndex + turn.readingCount) * turn.daysPerBook;
  if (dayCount === 0) {
    return null;
  }
  const weekCount = Math.max(1, Math.round(dayCount / daysInWeek));
  if (weekCount <= MAX_WEEK_COUNT) {
    return { count: weekCount, unit: 'week' };
  }
  const monthCount = Math.round((dayCount / daysInYear) * monthsInYear);
  if (monthCount <= MAX_MONTH_COUNT) {
    return { count: monthCount, unit: 'month' };
  }
  return { count: Math.round(dayCount / daysInYear), unit: 'year' };
}

/** Formats as "up next" or "in about 6 weeks". */
export function formatTurn(turn: TurnInput): string {
  const wait = estimateWait(turn);
  return wait ? `in about ${formatCount(wait.count, wait.unit)}` : UP_NEXT;
}

/** Formats as "up next" or "in 6 wk". */
export function formatShortTurn(turn: TurnInput): string {
  const wait = estimateWait(turn);
  return wait ? `in ${wait.count} ${UNIT_ABBREVIATIONS[wait.unit]}` : UP_NEXT;
}
