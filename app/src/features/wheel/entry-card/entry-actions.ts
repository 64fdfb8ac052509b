import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Eye from 'lucide-react-native/icons/eye';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import type { EntryAction } from './action-grid';
import type { EntryCommands } from './use-entry-commands';

function listReorderActions(
  entry: WheelEntry,
  pile: WheelEntry[],
  { reorderPile }: EntryCommands,
): EntryAction[] {
  const isFirst = pile[0]?.id === entry.id;
  const isLast = pile.at(-1)?.id === entry.id;
  return [
    {
      label: 'Read next',
      icon: ArrowUpToLine,
      isDisabled: isFirst,
      onPress: () => reorderPile('front'),
    },
    {
      label: 'Earlier',
      icon: ArrowUp,
      isDisabled: isFirst,
      onPress: () => reorderPile('earlier'),
    },
    {
      label: 'Later',
      icon: ArrowDown,
      isDisabled: isLast,
      onPress: () => reorderPile('later'),
    },
  ];
}

function listCommonActions(
  entry: WheelEntry,
  commands: EntryCommands,
): EntryAction[] {
  const isInFive = entry.fiveSlot !== null;
  return [
    { label: 'Edit note', icon: PenLine, onPress: commands.editNote },
    {
      label: isInFive ? 'Take out of five' : 'Add to five',
      icon: isInFive ? StarOff : Star,
      onPress: commands.toggleFive,
    },
    {
      label: entry.isPrivate ? 'Make visible' : 'Make private',
      icon: entry.isPrivate ? Eye : Lock,
      onPress: commands.togglePrivacy,
    },
    {
      label: 'Remove',
      icon: Trash,
      color: 'danger',
      onPress: commands.removeEntry,
    },
  ];
}

/** Returns the actions for the entry's state. The first is the main action. */
export function listEntryActions(
  entry: WheelEntry,
  pile: WheelEntry[],
  commands: EntryCommands,
): [EntryAction, ...EntryAction[]] {
  const markRead = {
    label: 'Mark read',
    icon: BookCheck,
    onPress: commands.markRead,
  };
  const moveToPile = {
    label: 'Move to pile',
    icon: Layers,
    onPress: commands.moveToPile,
  };
  const openRoom = {
    label: 'Open room',
    icon: MessagesSquare,
    onPress: commands.openRoom,
  };
  const editDates = {
    label: 'Edit dates',
    icon: Calendar,
    onPress: commands.editDates,
  };
  const commonActions = listCommonActions(entry, commands);

  switch (entry.state) {
    case 'pile':
      return [
        {
          label: 'Start reading',
          icon: BookOpen,
          onPress: commands.startReading,
        },
        ...listReorderActions(entry, pile, commands),
        markRead,
        openRoom,
        ...commonActions,
      ];
    case 'reading':
      return [markRead, openRoom, moveToPile, editDates, ...commonActions];
    case 'shelf':
      return [
        openRoom,
        { label: 'Read again', icon: RotateCcw, onPress: commands.readAgain },
        moveToPile,
        editDates,
        ...commonActions,
      ];
  }
}
