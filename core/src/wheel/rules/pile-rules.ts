import { listPile } from '../arrange-wheel';
import { NO_EFFECT, saveEntries, type ChangeResult } from '../change-result';
import { isPromptDue } from '../prompts';
import type { ChangeOfType } from '../wheel-change';
import type { EntriesById, WheelEntry } from '../wheel-entry';

/** Returns the unused positions just before and just after the pile. */
export function getFreePilePositions(entries: EntriesById): {
  front: number;
  end: number;
} {
  let min = Infinity;
  let max = -Infinity;
  for (const { pilePosition } of entries.values()) {
    if (pilePosition !== null) {
      min = Math.min(min, pilePosition);
      max = Math.max(max, pilePosition);
    }
  }
  return min > max ? { front: 1, end: 1 } : { front: min - 1, end: max + 1 };
}

/** Returns the entry's position if no other entry has it, else the nearer end of the pile. */
export function reclaimPilePosition(
  entries: EntriesById,
  { id, pilePosition: position }: WheelEntry,
): number {
  const { front, end } = getFreePilePositions(entries);
  if (position === null) {
    return end;
  }
  const isUsed = Array.from(entries.values()).some(
    (other) => other.pilePosition === position && other.id !== id,
  );
  if (!isUsed) {
    return position;
  }
  return position - front < end - position ? front : end;
}

export function reorderPile(
  entries: EntriesById,
  entry: WheelEntry,
  { direction }: ChangeOfType<'reorderPile'>,
): ChangeResult {
  if (entry.state !== 'pile') {
    return NO_EFFECT;
  }
  if (direction === 'front') {
    const pilePosition = getFreePilePositions(entries).front;
    return saveEntries([{ ...entry, pilePosition }]);
  }
  const pile = listPile(entries.values());
  const offset = direction === 'earlier' ? -1 : 1;
  const neighbor = pile[pile.indexOf(entry) + offset];
  if (!neighbor) {
    return NO_EFFECT;
  }
  return saveEntries([
    { ...entry, pilePosition: neighbor.pilePosition },
    { ...neighbor, pilePosition: entry.pilePosition },
  ]);
}

export function keepOnPile(
  entry: WheelEntry,
  change: ChangeOfType<'keepOnPile'>,
): ChangeResult {
  return entry.state === 'pile'
    ? saveEntries([{ ...entry, lastPromptedAt: change.createdAt }])
    : NO_EFFECT;
}

export function keepAllOnPile(
  entries: EntriesById,
  change: ChangeOfType<'keepAllOnPile'>,
): ChangeResult {
  const now = new Date(change.createdAt);
  return saveEntries(
    Array.from(entries.values())
      .filter((entry) => isPromptDue(entry, now))
      .map((entry) => ({ ...entry, lastPromptedAt: change.createdAt })),
  );
}
