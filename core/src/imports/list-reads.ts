import { MAX_READ_COUNT } from '../wheel/entry-schemas';
import type { EntryState } from '../wheel/wheel-entry';
import type { ImportRead } from './import-protocol';
import type { ImportRow } from './read-rows';

const UNDATED = { startedOn: null, endedOn: null };

function countFinished(reads: ImportRead[]): number {
  return reads.filter((read) => read.outcome === 'finished').length;
}

/** Returns how many finished reads the row's count and `target` imply. */
function getMinFinishedCount(row: ImportRow, target: EntryState): number {
  if (target === 'shelf') {
    return Math.max(row.readCount, 1);
  }
  const fileTarget = row.target ?? target;
  const isUnfinishedReadCounted =
    fileTarget === 'shelf'
      ? target === 'stopped'
      : fileTarget !== 'pile' && row.isCurrentReadCounted;
  return Math.max(row.readCount - Number(isUnfinishedReadCounted), 0);
}

/** Gives the last of the row's dated reads the outcome that `target` implies. */
function listDatedReads(
  { datedReads }: ImportRow,
  target: EntryState,
  minFinishedCount: number,
): ImportRead[] {
  const endedReads = datedReads.filter((read) => read.outcome !== null);
  const openRead = datedReads.filter((read) => read.outcome === null).pop();
  if (target === 'reading') {
    return [...endedReads, openRead ?? { ...UNDATED, outcome: null }];
  }
  const finishedCount = countFinished(endedReads);
  if (openRead) {
    const isFinished = target === 'shelf' && finishedCount < minFinishedCount;
    return [
      ...endedReads,
      { ...openRead, outcome: isFinished ? 'finished' : 'stopped' },
    ];
  }
  if (target !== 'stopped' || finishedCount < endedReads.length) {
    return endedReads;
  }
  // Most services write the day on which a member gave up as a finish date.
  const lastRead = finishedCount > minFinishedCount ? endedReads.pop() : null;
  return [...endedReads, { ...(lastRead ?? UNDATED), outcome: 'stopped' }];
}

/** Lists the reads of a row that goes to `target`, oldest first. */
export function listReads(row: ImportRow, target: EntryState): ImportRead[] {
  const minFinishedCount = getMinFinishedCount(row, target);
  const reads = listDatedReads(row, target, minFinishedCount);
  const undatedReads = Array.from(
    { length: minFinishedCount - countFinished(reads) },
    (): ImportRead => ({ ...UNDATED, outcome: 'finished' }),
  );
  return [...undatedReads, ...reads].slice(-MAX_READ_COUNT);
}
