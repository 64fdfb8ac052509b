import type { IndexableBook } from '@book-lovers/core/books/book-index';
import {
  arrangeOwnWheel,
  type ArrangedWheel,
} from '@book-lovers/core/wheel/arrange-wheel';
import { listChangedEntryIds } from '@book-lovers/core/wheel/redirect-change';
import { DEFAULT_DAYS_PER_BOOK } from '@book-lovers/core/wheel/turns';
import type {
  EntriesById,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { WheelState } from '../../data/wheel/local-wheel';
import {
  listPendingChanges,
  type QueuedChange,
} from '../../data/wheel/queued-change';
import { useWheelContext, type MovedEntry } from './wheel-provider';

export interface Wheel extends ArrangedWheel<WheelEntry> {
  /** `error` means that nothing is cached and the first sync has failed. */
  status: 'loading' | 'ready' | 'error';
  /** The failure of the latest sync, or null. */
  error: unknown;
  daysPerBook: number;
  pendingEntryIds: ReadonlySet<string>;
}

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
