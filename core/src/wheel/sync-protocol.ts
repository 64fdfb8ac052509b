import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import { idSchema } from '../id-schema';
import type { WheelEntry } from './wheel-entry';

/** Keeps a request of the largest changes under the server's body limit. */
export const MAX_CHANGES_PER_SYNC = 20;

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
  refusal: string | null;
}

export interface Tombstone {
  entryId: string;
  /** The surviving entry, when this one was a duplicate of the same book. */
  replacementEntryId: string | null;
}

export interface SyncReply {
  cursor: string;
  /** True when `entries` is the whole wheel and replaces the client's cache. */
  isSnapshot: boolean;
  entries: WheelEntry[];
  tombstones: Tombstone[];
  receipts: Receipt[];
  daysPerBook: number;
}
