import type { PartialDate } from '@book-lovers/core/dates/calendar-date';
import type { ReadingDates } from '@book-lovers/core/wheel/reading-dates';
import type {
  ChangeInput,
  PileDirection,
} from '@book-lovers/core/wheel/wheel-change';
import type { NoteForm } from '@book-lovers/core/wheel/entry-schemas';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useMemo } from 'react';
import { useDevices } from '../../devices/devices-context';
import { useWheelContext } from './wheel-provider';

/** Resolves once the change is stored: to null, or to why it was refused. */
export type ActionResult = Promise<string | null>;

type ChangeOptions<Type extends ChangeInput['type']> = Omit<
  Extract<ChangeInput, { type: Type }>,
  'type' | 'entryId'
>;

interface WheelActions {
  addBook: (
    options: ChangeOptions<'addBook'>,
  ) => Promise<{ entryId: string; refusal: string | null }>;
  startReading: (entryId: string) => ActionResult;
  readAgain: (entryId: string) => ActionResult;
  markRead: (entryId: string, finishedOn: PartialDate | null) => ActionResult;
  moveToPile: (entryId: string) => ActionResult;
  reorderPile: (entryId: string, direction: PileDirection) => ActionResult;
  keepOnPile: (entryId: string) => ActionResult;
  keepAllOnPile: () => ActionResult;
  setNote: (entry: WheelEntry, form: NoteForm) => ActionResult;
  setDates: (entryId: string, dates: Partial<ReadingDates>) => ActionResult;
  setPrivacy: (entryId: string, isPrivate: boolean) => ActionResult;
  setProgress: (entryId: string, progress: number) => ActionResult;
  addToFive: (
    entryId: string,
    options?: ChangeOptions<'addToFive'>,
  ) => ActionResult;
  removeFromFive: (entryId: string) => ActionResult;
  removeEntry: (entry: WheelEntry) => ActionResult;
  restoreEntry: (entry: WheelEntry) => ActionResult;
  dismissRefusal: (changeId: string) => ActionResult;
  /** Resolves when the wheel is up to date or the attempt has failed. */
  syncNow: () => Promise<void>;
}

export function useWheelActions(): WheelActions {
  const { store, lastMove } = useWheelContext();
  const { createUuid } = useDevices();

  return useMemo(() => {
    async function submitChange(input: ChangeInput): ActionResult {
      return (await store.submitChange(input))?.message ?? null;
    }

    async function submitMove(
      input: ChangeInput & { entryId: string },
    ): ActionResult {
      const refusal = await submitChange(input);
      if (refusal === null) {
        lastMove.setState({ movedEntry: { entryId: input.entryId } });
      }
      return refusal;
    }

    return {
      addBook: async (options) => {
        const entryId = createUuid();
        const refusal = await submitMove({
          type: 'addBook',
          entryId,
          ...options,
        });
        return { entryId, refusal };
      },
      startReading: (entryId) => submitMove({ type: 'startReading', entryId }),
      readAgain: (entryId) => submitMove({ type: 'readAgain', entryId }),
      markRead: (entryId, finishedOn) =>
        submitMove({ type: 'markRead', entryId, finishedOn }),
      moveToPile: (entryId) => submitMove({ type: 'moveToPile', entryId }),
      reorderPile: (entryId, direction) =>
        submitMove({ type: 'reorderPile', entryId, direction }),
      keepOnPile: (entryId) => submitChange({ type: 'keepOnPile', entryId }),
      keepAllOnPile: () => submitChange({ type: 'keepAllOnPile' }),
      setNote: ({ id: entryId, note: expectedNote }, form) =>
        submitChange({ type: 'setNote', entryId, expectedNote, ...form }),
      setDates: (entryId, dates) =>
        submitMove({ type: 'setDates', entryId, ...dates }),
      setPrivacy: (entryId, isPrivate) =>
        submitChange({ type: 'setPrivacy', entryId, isPrivate }),
      setProgress: (entryId, progress) =>
        submitChange({ type: 'setProgress', entryId, progress }),
      addToFive: (entryId, options) =>
        submitChange({ type: 'addToFive', entryId, ...options }),
      removeFromFive: (entryId) =>
        submitChange({ type: 'removeFromFive', entryId }),
      removeEntry: (entry) =>
        submitChange({
          type: 'removeEntry',
          entryId: entry.id,
          expected: entry,
        }),
      restoreEntry: ({ id: entryId, book, ...fields }) =>
        submitMove({ type: 'restoreEntry', entryId, book, fields }),
      dismissRefusal: async (changeId) =>
        (await store.dismissRefusal(changeId))?.message ?? null,
      syncNow: () => store.scheduler.requestSync(),
    };
  }, [store, lastMove, createUuid]);
}
