import type { Refusal } from '@book-lovers/core/wheel/refusals';
import { createUndoInput } from '@book-lovers/core/wheel/undo';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useMemo } from 'react';
import { useDevices } from '../../devices/devices-context';
import { useShowToast } from '../../ui/overlays/toast';
import { useWheelContext } from './wheel-provider';

interface SubmitOptions {
  /** A toast, with Undo if the change has one. A later refusal replaces it. */
  confirmation?: string;
  /** Replaces the default toast, which a sheet would cover. */
  onRefusal?: (refusal: Refusal) => void;
  onSaved?: (undoInput: ChangeInput | null) => void;
}

/** Resolves to true once the change is stored on the device. Never rejects. */
export type SubmitChange = (
  input: ChangeInput,
  options?: SubmitOptions,
) => Promise<boolean>;

/** After these, the wheel turns to the entry. */
const MOVE_TYPES = new Set<ChangeInput['type']>([
  'addBook',
  'markRead',
  'moveToPile',
  'readAgain',
  'reorderPile',
  'restoreEntry',
  'setDates',
  'startReading',
  'undoMove',
]);

export function useSubmitChange(): SubmitChange {
  const { store, lastMove, confirmedEntryIds } = useWheelContext();
  const { createUuid } = useDevices();
  const showToast = useShowToast();

  return useMemo(() => {
    const getEntry = (entryId: string): WheelEntry | undefined =>
      store.local.state.getState().entries.get(entryId);

    const submitChange: SubmitChange = async (input, options = {}) => {
      const entryId = 'entryId' in input ? input.entryId : '';
      const {
        confirmation,
        onSaved,
        onRefusal = ({ message }): void => showToast({ message, key: entryId }),
      } = options;
      const entry = getEntry(entryId);
      const id = createUuid();
      const refusal = await store.submitChange(input, id);
      if (refusal) {
        onRefusal(refusal);
        return false;
      }

      if (MOVE_TYPES.has(input.type)) {
        lastMove.setState({ movedEntry: { entryId } });
      }
      const undoInput = entry
        ? createUndoInput({ ...input, id }, entry, getEntry(entryId))
        : null;
      if (confirmation) {
        const action = undoInput
          ? { label: 'Undo', onPress: (): void => void submitChange(undoInput) }
          : undefined;
        confirmedEntryIds.add(entryId);
        showToast({ message: confirmation, key: entryId, action });
      }
      onSaved?.(undoInput);
      return true;
    };
    return submitChange;
  }, [store, lastMove, confirmedEntryIds, createUuid, showToast]);
}
