import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import { idSchema } from '../id-schema';
import type { RefusalCode } from './refusals';
import type { WheelEntry } from './wheel-entry';

const MAX_CHANGES_PER_SYNC = 20;

/** Half of the server's body limit. The largest single change is also under that limit. */
const MAX_BATCH_BYTES = 256 * 1024;
/** UTF-8 takes at most this many bytes for each UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Returns the first of `changes` that fit in one request, and at least one. */
export function takeSyncBatch<Change>(changes: Change[]): Change[] {
  const batch: Change[] = [];
  let byteCount = 0;
  for (const change of changes.slice(0, MAX_CHANGES_PER_SYNC)) {
    byteCount += JSON.stringify(change).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) {
      break;
    }
    batch.push(change);
  }
  return batch;
}

export const syncRequestSchema = z.object({
  /** The cursor of the last stored reply. Null requests a snapshot. */
  cursor: idSchema.nullable(),
  localDate: calendarDateSchema,
  /** Validated one at a time, so that an invalid change is refused alone. */
  changes: z.array(z.looseObject({ id: idSchema })).max(MAX_CHANGES_PER_SYNC),
  /** Changes that have left the client's queue and will not be sent again. */
  acknowledgedChangeIds: z
    .array(idSchema)
    .max(MAX_CHANGES_PER_SYNC)
    .default([]),
});

export type SyncRequest = z.infer<typeof syncRequestSchema>;

export interface Receipt {
  changeId: string;
  /** Null when the change was applied. */
  refusal: RefusalCode | null;
  /** For `duplicateBook`, the entry that already has the book. */
  duplicateEntryId?: string;
}

export interface Tombstone {
  entryId: string;
  /** The surviving entry, when this one was a duplicate of the same book. */
  replacementEntryId: string | null;
}

/** A row of "Recently removed". */
export interface RemovedEntry {
  entry: WheelEntry;
  removedAt: string;
}

export interface SyncReply {
  cursor: string;
  /** True when `entries` is the whole wheel and replaces the client's cache. */
  isSnapshot: boolean;
  entries: WheelEntry[];
  tombstones: Tombstone[];
  removedEntries: RemovedEntry[];
  receipts: Receipt[];
  daysPerBook: number;
}
