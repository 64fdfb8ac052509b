import { MAX_PROGRESS, type WheelEntry } from '../wheel/wheel-entry';
import type { Message } from './message';

export interface Reader {
  memberId: string;
  /** Quarters of the book read. */
  progress: number;
}

/** A shelf book counts as finished even if it was never in reading. */
export function getReadingProgress({
  state,
  progress,
}: Pick<WheelEntry, 'state' | 'progress'>): number {
  return state === 'shelf' ? MAX_PROGRESS : progress;
}

export function isSpoilerFor(
  reader: Reader,
  { author, spoilerLevel }: Pick<Message, 'author' | 'spoilerLevel'>,
): boolean {
  return spoilerLevel > reader.progress && author?.id !== reader.memberId;
}
