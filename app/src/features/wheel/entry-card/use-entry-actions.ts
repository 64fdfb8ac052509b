import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { canFillFiveSlot } from '@book-lovers/core/wheel/five';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type {
  EntryState,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useWheel } from '../../../state/wheel/use-wheel';
import type { EntryAction } from './action-row';
import { formatConfirmation, type ConfirmedChange } from './confirmations';

interface EntryCardCallbacks {
  onClose: () => void;
  onOpenSheet: (sheetName: 'note' | 'swap') => void;
  onFinish: (undoInput: ChangeInput | null) => void;
}

interface EntryActions {
  /** The first is the main action. */
  actions: [EntryAction, ...EntryAction[]];
  /** Why the latest action did nothing, or null. */
  errorMessage: string | null;
}

/** The actions printed on the back of a book. A move closes the card, and offers Undo. */
export function useEntryActions(
  entry: WheelEntry,
  { onClose, onOpenSheet, onFinish }: EntryCardCallbacks,
): EntryActions {
  const navigation = useNavigation();
  const submitChange = useSubmitChange();
  const { five } = useWheel();
  const entryId = entry.id;
  const bookId = entry.book.id;
  // An error is stale once the sync has given the book its id.
  const [error, setError] = useState<{
    message: string;
    bookId: string | null;
  } | null>(null);

  function showError({ message }: { message: string }): void {
    setError({ message, bookId });
  }

  function moveEntry(input: ConfirmedChange): void {
    void submitChange(input, {
      confirmation: formatConfirmation(input, entry),
      onRefusal: showError,
      onSaved: onClose,
    });
  }

  function toggleFive(): void {
    const options = { onRefusal: showError, onSaved: () => setError(null) };
    if (entry.fiveSlot !== null) {
      void submitChange({ type: 'removeFromFive', entryId }, options);
    } else if (!canFillFiveSlot(entry)) {
      const step =
        entry.state === 'pile'
          ? 'Start or finish this book'
          : 'Make this book visible';
      showError({ message: `${step}, and it can join your five.` });
    } else if (five.includes(null)) {
      void submitChange({ type: 'addToFive', entryId }, options);
    } else {
      onOpenSheet('swap');
    }
  }

  function openRoom(): void {
    if (bookId === null) {
      showError({
        message: 'Its room opens once this book is no longer pending.',
      });
      return;
    }
    onClose();
    navigation.navigate('Room', { bookId });
  }

  const start = {
    label: 'Start reading',
    icon: BookOpen,
    onPress: () => moveEntry({ type: 'startReading', entryId }),
  };
  const reread = {
    label: 'Read again',
    icon: RotateCcw,
    onPress: () => moveEntry({ type: 'readAgain', entryId }),
  };
  const finish = {
    label: 'Mark read',
    icon: BookCheck,
    onPress: () =>
      void submitChange(
        { type: 'markRead', entryId, finishedOn: toLocalDate(new Date()) },
        { onRefusal: showError, onSaved: onFinish },
      ),
  };
  const toPile = {
    label: 'Move to pile',
    icon: Layers,
    onPress: () => moveEntry({ type: 'moveToPile', entryId }),
  };
  const note = {
    label: 'Edit note',
    icon: PenLine,
    onPress: () => onOpenSheet('note'),
  };
  const fiveToggle = {
    label: entry.fiveSlot === null ? 'Add to five' : 'Take out of five',
    icon: Award,
    onPress: toggleFive,
  };
  const room = { label: 'Open room', icon: MessagesSquare, onPress: openRoom };
  const removal = {
    label: 'Remove',
    icon: Trash,
    onPress: () => moveEntry({ type: 'removeEntry', entryId, expected: entry }),
  };

  const actionsByState: Record<EntryState, EntryActions['actions']> = {
    pile: [start, finish, note, fiveToggle, room, removal],
    reading: [finish, toPile, note, fiveToggle, room, removal],
    shelf: [room, reread, toPile, note, fiveToggle, removal],
    stopped: [start, finish, toPile, note, room, removal],
  };
  return {
    actions: actionsByState[entry.state],
    errorMessage: error?.bookId === bookId ? error.message : null,
  };
}
