import type { IndexableBook } from '@book-lovers/core/books/book-index';
import {
  arrangeOwnWheel,
  type ArrangedWheel,
} from '@book-lovers/core/wheel/arrange-wheel';
import { listChangedEntryIds } from '@book-lovers/core/wheel/redirect-change';
import {
  REFUSAL_MESSAGES,
  type Refusal,
} from '@book-lovers/core/wheel/refusals';
import type { RemovedEntry } from '@book-lovers/core/wheel/sync-protocol';
import { DEFAULT_DAYS_PER_BOOK } from '@book-lovers/core/wheel/turns';
import type {
  EntriesById,
  MergeNotice,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { WheelState } from '../../data/wheel/local-wheel';
import {
  listPendingChanges,
  type QueuedChange,
} from '../../data/wheel/queued-change';
import { hasExpired } from '../../data/wheel/reply-batch';
import { useWheelContext, type MovedEntry } from './wheel-provider';

export interface Wheel extends ArrangedWheel<WheelEntry> {
  /** `error` means that nothing is cached and the first sync has failed. */
  status: 'loading' | 'ready' | 'error';
  /** The failure of the latest sync, or null. */
  error: unknown;
  daysPerBook: number;
  pendingEntryIds: ReadonlySet<string>;
}

const MERGE_NOTICE_DETAILS: Record<MergeNotice, string> = {
  combined: '',
  fiveSlotEmptied: ' That left a place in your five empty.',
  madePrivate: ' One was private, so the book is private now.',
  madePrivateAndLeftFive:
    ' One was private, so the book is private now, and has left your five.',
};

const arrangedWheels = new WeakMap<EntriesById, ArrangedWheel<WheelEntry>>();

/** Sorts once for each version of `entries`, however many components ask. */
function getArrangedWheel(entries: EntriesById): ArrangedWheel<WheelEntry> {
  const wheel =
    arrangedWheels.get(entries) ?? arrangeOwnWheel(entries.values());
  arrangedWheels.set(entries, wheel);
  return wheel;
}

function useWheelState<Value>(select: (state: WheelState) => Value): Value {
  return useStore(useWheelContext().store.local.state, select);
}

export function useWheel(): Wheel {
  const { scheduler } = useWheelContext().store;
  const entries = useWheelState((state) => state.entries);
  const queue = useWheelState((state) => state.queue);
  const daysPerBook = useWheelState((state) => state.checkpoint?.daysPerBook);
  const hasCache = useWheelState((state) => state.checkpoint !== null);
  const error = useStore(scheduler.state, (state) => state.error);
  const pendingEntryIds = useMemo(
    () => new Set(listPendingChanges(queue).flatMap(listChangedEntryIds)),
    [queue],
  );

  return useMemo(() => {
    const statusWithoutData = error === null ? 'loading' : 'error';
    return {
      ...getArrangedWheel(entries),
      status: hasCache || entries.size > 0 ? 'ready' : statusWithoutData,
      error,
      daysPerBook: daysPerBook ?? DEFAULT_DAYS_PER_BOOK,
      pendingEntryIds,
    };
  }, [entries, hasCache, error, daysPerBook, pendingEntryIds]);
}

/** Follows an entry that the server has replaced with an existing one. */
export function useWheelEntry(entryId: string | null): WheelEntry | undefined {
  return useWheelState(({ entries, replacements }) => {
    if (entryId === null) {
      return undefined;
    }
    const replacementId = replacements.get(entryId) ?? entryId;
    return entries.get(entryId) ?? entries.get(replacementId);
  });
}

/** Returns a function that finds the member's entry for any edition of a book. */
export function useFindEntry(): (
  book: IndexableBook,
) => WheelEntry | undefined {
  const { finder } = useWheelContext().store.local;
  const entries = useWheelState((state) => state.entries);
  return useCallback(
    (book) => finder.findEntry(entries, book),
    [finder, entries],
  );
}

export function usePendingChangeCount(): number {
  return useWheelState((state) => listPendingChanges(state.queue).length);
}

export function useRefusedChanges(): QueuedChange[] {
  const queue = useWheelState((state) => state.queue);
  return queue.filter(({ refusal }) => refusal !== null);
}

/** The entry that the member last added or moved on this device. */
export function useLastMovedEntry(): MovedEntry | null {
  return useStore(useWheelContext().lastMove, (state) => state.movedEntry);
}

/** Returns why the server refused a change to the entry, until that is dismissed. */
export function useEntryRefusal(entryId: string | null): string | null {
  return useWheelState(({ queue }) => {
    const code = queue.findLast(
      ({ change, refusal }) =>
        refusal && 'entryId' in change && change.entryId === entryId,
    )?.refusal;
    return code ? REFUSAL_MESSAGES[code] : null;
  });
}

export function useDismissRefusal(): (
  changeId: string,
) => Promise<Refusal | null> {
  const { store } = useWheelContext();
  return useCallback((changeId) => store.dismissRefusal(changeId), [store]);
}

/** The function resolves when the wheel is up to date or the attempt has failed. */
export function useSyncWheel(): () => Promise<void> {
  const { scheduler } = useWheelContext().store;
  return useCallback(() => scheduler.requestSync(), [scheduler]);
}

/** Lists "Recently removed", newest first. */
export function useRemovedEntries(): RemovedEntry[] {
  const entries = useWheelState((state) => state.entries);
  const removedEntries = useWheelState((state) => state.removedEntries);
  return useMemo(
    () =>
      [...removedEntries.values()]
        .filter(
          (removed) => !entries.has(removed.entry.id) && !hasExpired(removed),
        )
        .sort((a, b) => Date.parse(b.removedAt) - Date.parse(a.removedAt)),
    [entries, removedEntries],
  );
}

/** Lists what merges of books did to the member's entries. */
export function useMergeNotices(): { entryId: string; message: string }[] {
  const entries = useWheelState((state) => state.entries);
  return useMemo(
    () =>
      [...entries.values()].flatMap(({ id: entryId, book, mergeNotice }) =>
        mergeNotice
          ? {
              entryId,
              message: `You had ${book.title} twice, so the two are now one.${MERGE_NOTICE_DETAILS[mergeNotice]}`,
            }
          : [],
      ),
    [entries],
  );
}
