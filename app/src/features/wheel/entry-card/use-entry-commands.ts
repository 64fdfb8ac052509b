import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { formatCount } from '@book-lovers/core/text/format-count';
import { canFillFiveSlot } from '@book-lovers/core/wheel/five';
import type { PileDirection } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useShowToast } from '../../../ui/overlays/toast';
import type { ActionRunner } from '../../../state/wheel/use-action-runner';
import { useWheel } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { useBookReaders } from './use-book-readers';
import { useShowUndoToast } from './use-undo-toast';

export type EntrySheetName = 'note' | 'dates' | 'swap';

interface EntryCardCallbacks {
  onClose: () => void;
  onOpenSheet: (sheetName: EntrySheetName) => void;
}

export interface EntryCommands {
  startReading: () => void;
  readAgain: () => void;
  markRead: () => void;
  moveToPile: () => void;
  reorderPile: (direction: PileDirection) => void;
  editNote: () => void;
  editDates: () => void;
  toggleFive: () => void;
  togglePrivacy: () => void;
  openRoom: () => void;
  removeEntry: () => void;
}

/** What each action on the back of a book does. A change of state closes the card. */
export function useEntryCommands(
  entry: WheelEntry,
  { runAction, setRefusal }: ActionRunner,
  { onClose, onOpenSheet }: EntryCardCallbacks,
): EntryCommands {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const actions = useWheelActions();
  const { five } = useWheel();
  const bookId = entry.book.id;
  const readersQuery = useBookReaders(bookId);

  // `bookId` arrives with the sync, which makes the refusal of `openRoom` stale.
  useEffect(() => setRefusal(null), [bookId, setRefusal]);

  function openRoom(): void {
    if (bookId === null) {
      setRefusal('Its room opens once this book is no longer pending.');
      return;
    }
    onClose();
    navigation.navigate('Room', { bookId });
  }

  async function offerRoom(): Promise<void> {
    if (bookId === null) {
      return;
    }
    const readers = readersQuery.data ?? (await readersQuery.refetch()).data;
    if (readers && readers.roomMemberCount > 0) {
      const others = formatCount(
        readers.roomMemberCount,
        'other reader is',
        'other readers are',
      );
      showToast({
        message: `On your shelf. ${others} in its room.`,
        action: { label: 'Open room', onPress: openRoom },
      });
    }
  }

  function toggleFive(): void {
    if (entry.fiveSlot !== null) {
      runAction(actions.removeFromFive(entry.id));
    } else if (!canFillFiveSlot(entry)) {
      setRefusal(
        entry.state === 'pile'
          ? 'Start or finish this book, and it can join your five.'
          : 'Make this book visible, and it can join your five.',
      );
    } else if (!five.includes(null)) {
      onOpenSheet('swap');
    } else {
      runAction(actions.addToFive(entry.id));
    }
  }

  return {
    startReading: () => runAction(actions.startReading(entry.id), onClose),
    readAgain: () => runAction(actions.readAgain(entry.id), onClose),
    markRead: () =>
      runAction(actions.markRead(entry.id, toLocalDate(new Date())), () => {
        onClose();
        void offerRoom();
      }),
    moveToPile: () => runAction(actions.moveToPile(entry.id), onClose),
    reorderPile: (direction) =>
      runAction(actions.reorderPile(entry.id, direction)),
    editNote: () => onOpenSheet('note'),
    editDates: () => onOpenSheet('dates'),
    toggleFive,
    togglePrivacy: () =>
      runAction(actions.setPrivacy(entry.id, !entry.isPrivate)),
    openRoom,
    removeEntry: () =>
      runAction(actions.removeEntry(entry), () => {
        onClose();
        showUndoToast(entry);
      }),
  };
}
