import {
  MAX_GROUP_SIZE,
  type Schedule,
} from '@book-lovers/core/chat/reading-group';
import { addCalendarDays } from '@book-lovers/core/dates/calendar-date';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { getErrorMessage } from '../../../data/api/api-error';
import { useDevices } from '../../../devices/devices-context';
import type { ScreenProps } from '../../../shell/routes';
import { useTRPC } from '../../../state/connection/trpc';
import { useSyncWheel, useWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { BookPickerSheet } from '../timeline/book-picker-sheet';
import { useBookEntry } from '../timeline/use-channel-details';
import { useToday } from '../timeline/use-today';
import { InviteePicker } from './invitee-picker';
import { JoiningNotice, useBookHolding } from './joining-notice';
import { ScheduleFields } from './schedule-fields';

const DEFAULT_DURATION_DAYS = 28;

export function NewGroupScreen({
  route,
  navigation,
}: ScreenProps<'NewGroup'>): ReactNode {
  const trpc = useTRPC();
  const today = useToday();
  const syncWheel = useSyncWheel();
  const { reading, pile, stopped, shelf } = useWheel();
  const [requestId] = useState(useDevices().createUuid);
  const [bookId, setBookId] = useState(route.params?.bookId);
  const [inviteeIds, setInviteeIds] = useState(route.params?.inviteeIds ?? []);
  const [isPickingBook, setIsPickingBook] = useState(false);
  const [schedule, setSchedule] = useState<Schedule>({
    startsOn: today,
    finishesOn: addCalendarDays(today, DEFAULT_DURATION_DAYS),
  });
  const entry = useBookEntry(bookId);
  const bookPage = useQuery(
    trpc.people.getBookPage.queryOptions(
      bookId && !entry ? { bookKey: bookId } : skipToken,
    ),
  );
  const book = entry?.book ?? bookPage.data?.book;
  const creation = useMutation(
    trpc.chat.createGroup.mutationOptions({
      // The server must first have any queued change to this book's entry.
      onMutate: syncWheel,
      onSuccess: ({ groupId }) => navigation.replace('Group', { groupId }),
    }),
  );
  const holding = useBookHolding(book, creation.error);

  function createGroup(): void {
    if (bookId) {
      const shouldRevealPrivateBook = holding.isPrivate;
      creation.mutate({
        requestId,
        bookId,
        schedule,
        inviteeIds,
        shouldRevealPrivateBook,
      });
    }
  }

  const footer = (
    <>
      {creation.error && (
        <Notice tone="error" message={getErrorMessage(creation.error)} />
      )}
      {book && <JoiningNotice {...holding} />}
      <Button
        label="Start the group"
        isDisabled={!book || inviteeIds.length === 0}
        isBusy={creation.isPending}
        onPress={createGroup}
      />
    </>
  );
  return (
    <Screen title="Read together" isScrollable footer={footer}>
      <View>
        {book ? (
          <BookRow
            book={book}
            trailing={
              <Text variant="label" color="pile">
                Change
              </Text>
            }
            onPress={() => setIsPickingBook(true)}
          />
        ) : (
          <MenuRow
            label="Choose a book"
            icon={BookPlus}
            color="pile"
            onPress={() => setIsPickingBook(true)}
          />
        )}
        <ScheduleFields value={schedule} onChange={setSchedule} />
      </View>
      {bookId && (
        <>
          <SectionHeading title="Who to invite" />
          <InviteePicker
            bookId={bookId}
            selectedIds={inviteeIds}
            maxCount={MAX_GROUP_SIZE - 1}
            onChange={setInviteeIds}
          />
        </>
      )}
      {isPickingBook && (
        <BookPickerSheet
          title="Choose a book"
          entries={[...reading, ...pile, ...stopped, ...shelf]}
          emptyMessage="For a book that isn't on your wheel, start from its page."
          onPick={({ id }) => setBookId(id)}
          onClose={() => setIsPickingBook(false)}
        />
      )}
    </Screen>
  );
}
