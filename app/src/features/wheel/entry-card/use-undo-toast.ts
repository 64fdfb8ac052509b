import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { useShowToast } from '../../../ui/overlays/toast';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';

/** Returns a function that reports a removed entry and offers to restore it. */
export function useShowUndoToast(): (removedEntry: WheelEntry) => void {
  const showToast = useShowToast();
  const { restoreEntry } = useWheelActions();

  async function undoRemoval(entry: WheelEntry): Promise<void> {
    const refusal = await restoreEntry(entry);
    if (refusal !== null) {
      showToast({ message: refusal });
    }
  }

  return (entry) =>
    showToast({
      message: `Removed ${shortenTitle(entry.book.title)}`,
      action: { label: 'Undo', onPress: () => void undoRemoval(entry) },
      shouldSurviveNavigation: true,
    });
}
