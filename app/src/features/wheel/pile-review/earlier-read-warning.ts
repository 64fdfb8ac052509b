import { listFinishedReads } from '@book-lovers/core/wheel/reads';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { formatFinishDate } from '../../../components/wheel-labels';

/** Says what two of the answers do to a book that was read before. Otherwise returns null. */
export function formatEarlierReadWarning(entry: WheelEntry): string | null {
  const readCount = listFinishedReads(entry).length;
  if (readCount === 0) {
    return null;
  }
  const losses = [
    readCount === 1 ? 'that read' : `its ${readCount} reads`,
    entry.rating !== null && 'your stars',
    entry.note !== null && 'your note',
    entry.review !== null && 'your review',
  ]
    .filter(Boolean)
    .join(', ')
    .replace(/, (?!.*,)/, ' and ');
  return `You have read this before (${formatFinishDate(entry.finishedOn)}). “Already read” returns it to your shelf with its dates. “Off the pile” removes it, with ${losses}.`;
}
