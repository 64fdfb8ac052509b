import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import BookType from 'lucide-react-native/icons/book-type';
import BookX from 'lucide-react-native/icons/book-x';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Quote from 'lucide-react-native/icons/quote';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { useWheel } from '../../../state/wheel/use-wheel';
import { IconButton } from '../../../ui/controls/icon-button';
import { ListRow, MenuRow } from '../../../ui/controls/list-row';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { Sheet } from '../../../ui/overlays/sheet';
import type { EntryAction } from './action-row';
import { RefusalWithCombine } from './combine-offer';
import { formatConfirmation, type ConfirmedChange } from './confirmations';
import { EntryStatus } from './entry-status';
import type { EntrySheetProps } from './sheet-props';

function PilePositionRow({ entry }: { entry: WheelEntry }): ReactNode {
  const { pile } = useWheel();
  const { submitChange, refusal } = useInlineSubmit();

  function moveEntry(direction: 'earlier' | 'later'): void {
    void submitChange({ type: 'reorderPile', entryId: entry.id, direction });
  }

  return (
    <ListRow
      leading={
        <IconButton
          label="Earlier"
          icon={ArrowUp}
          isRepeatable
          isDisabled={pile[0]?.id === entry.id}
          onPress={() => moveEntry('earlier')}
        />
      }
      trailing={
        <IconButton
          label="Later"
          icon={ArrowDown}
          isRepeatable
          isDisabled={pile.at(-1)?.id === entry.id}
          onPress={() => moveEntry('later')}
        />
      }
    >
      <EntryStatus entry={entry} />
      <InlineRefusal refusal={refusal} />
    </ListRow>
  );
}

/** The actions that are not printed on the back of the book. */
export function MoreSheet({
  entry,
  onOpenSheet,
  onClose,
  onCloseCard,
}: EntrySheetProps): ReactNode {
  const { pile } = useWheel();
  const { submitChange, refusal } = useInlineSubmit();
  const { id: entryId, state, isPrivate } = entry;

  function moveEntry(input: ConfirmedChange): void {
    void submitChange(input, {
      confirmation: formatConfirmation(input, entry),
      onSaved: onCloseCard,
    });
  }

  const actions: (EntryAction | false)[] = [
    state === 'pile' && {
      label: 'Read next',
      icon: ArrowUpToLine,
      isDisabled: pile[0]?.id === entryId,
      onPress: () =>
        moveEntry({ type: 'reorderPile', entryId, direction: 'front' }),
    },
    state === 'reading' && {
      label: "Didn't finish",
      icon: BookX,
      onPress: () => moveEntry({ type: 'stopReading', entryId }),
    },
    {
      label: entry.review === null ? 'Write a review' : 'Edit review',
      icon: Quote,
      onPress: () => onOpenSheet('review'),
    },
    { label: 'Tags', icon: Tag, onPress: () => onOpenSheet('tags') },
    (state === 'reading' || state === 'shelf') && {
      label: 'Edit dates',
      icon: Calendar,
      onPress: () => onOpenSheet('dates'),
    },
    {
      label: 'Reading history',
      icon: CalendarClock,
      onPress: () => onOpenSheet('history'),
    },
    {
      label: isPrivate ? 'Make visible' : 'Make private',
      icon: isPrivate ? Eye : Lock,
      description:
        entry.fiveSlot === null ? undefined : 'It will leave your five.',
      onPress: () =>
        moveEntry({ type: 'setPrivacy', entryId, isPrivate: !isPrivate }),
    },
    {
      label: 'Edit title and details',
      icon: BookType,
      onPress: () => onOpenSheet('details'),
    },
    {
      label: 'Not this book',
      icon: BookDashed,
      onPress: () => onOpenSheet('otherBook'),
    },
  ];

  return (
    <Sheet
      title={shortenTitle(entry.book.title)}
      onClose={onClose}
      footer={
        refusal && (
          <RefusalWithCombine
            entry={entry}
            refusal={refusal}
            onCombined={onCloseCard}
          />
        )
      }
    >
      <View>
        {state === 'pile' && <PilePositionRow entry={entry} />}
        {actions.map(
          (action) =>
            action && (
              <MenuRow key={action.label} {...action} trailing={null} />
            ),
        )}
      </View>
    </Sheet>
  );
}
