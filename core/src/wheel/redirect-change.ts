import type { Tombstone } from './sync-protocol';
import { isEntryEdit, type WheelChange } from './wheel-change';

/** Maps the id of a duplicate entry to the id of the entry that survived. */
export type EntryReplacements = ReadonlyMap<string, string>;

export function toReplacements(tombstones: Tombstone[]): EntryReplacements {
  return new Map(
    tombstones.flatMap(({ entryId, replacementEntryId }) =>
      replacementEntryId === null ? [] : [[entryId, replacementEntryId]],
    ),
  );
}

export function listChangedEntryIds(change: WheelChange): string[] {
  if (change.type === 'keepAllOnPile') {
    return [];
  }
  if (change.type === 'combineEntries') {
    return [change.entryId, change.otherEntryId];
  }
  return change.type === 'addToFive' && change.replacedEntryId
    ? [change.entryId, change.replacedEntryId]
    : [change.entryId];
}

/**
 * Points an edit of a duplicate entry at its replacement. A removal is not
 * redirected: the member meant the duplicate, which is already gone.
 */
export function redirectChange(
  change: WheelChange,
  replacements: EntryReplacements,
): WheelChange {
  const isAffected = listChangedEntryIds(change).some((entryId) =>
    replacements.has(entryId),
  );
  if (!isAffected || !isEntryEdit(change)) {
    return change;
  }
  const redirectId = (id: string): string => replacements.get(id) ?? id;
  const entryId = redirectId(change.entryId);
  if (change.type === 'combineEntries') {
    return {
      ...change,
      entryId,
      otherEntryId: redirectId(change.otherEntryId),
    };
  }
  return change.type === 'addToFive' && change.replacedEntryId
    ? {
        ...change,
        entryId,
        replacedEntryId: redirectId(change.replacedEntryId),
      }
    : { ...change, entryId };
}
