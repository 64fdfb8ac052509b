import { formatCount } from '@book-lovers/core/text/format-count';
import { ENTRY_POLICY } from '@book-lovers/core/wheel/entry-policy';
import { getSpoilerProgress } from '@book-lovers/core/wheel/progress';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Armchair from 'lucide-react-native/icons/armchair';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookText from 'lucide-react-native/icons/book-text';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';
import { useOpenBookPage } from '../../../components/use-open-book-page';
import type { ScreenProps } from '../../../shell/routes';
import { useChatClient } from '../../../state/chat/chat-provider';
import { useTimeline } from '../../../state/chat/use-channel';
import { useTRPC } from '../../../state/connection/trpc';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useSyncWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { ClosedChannel, ClosedFooter } from '../timeline/closed-channel';
import { Composer } from '../timeline/composer';
import { MuteButton } from '../timeline/mute-button';
import { ProgressButton } from '../timeline/progress-button';
import { TimelineView } from '../timeline/timeline-view';
import {
  useBookEntry,
  useChannelDetails,
} from '../timeline/use-channel-details';
import { useRouteDraft } from '../timeline/use-route-draft';
import { EmptyRoom } from './empty-room';
import { MembersStrip } from './room-members';

/** Once the strip is full, a new reader changes only a count that is costly to take. */
const CROWDED_POLL_INTERVAL_MS = 60_000;

/** Takes the composer's place while the book is on the pile or was not finished. */
function PreviewNotice({ entry }: { entry: WheelEntry }): ReactNode {
  const submitChange = useSubmitChange();
  const reason =
    entry.state === 'stopped'
      ? "You didn't finish this book"
      : 'This book is on your pile';
  return (
    <>
      <Notice
        message={`${reason}, so this is a read-only preview. Start the book to join in.`}
      />
      <Button
        label="Start reading"
        icon={BookOpen}
        onPress={() =>
          void submitChange({ type: 'startReading', entryId: entry.id })
        }
      />
    </>
  );
}

export function RoomScreen({
  route,
  navigation,
}: ScreenProps<'Room'>): ReactNode {
  const { bookId, messageId, draft } = route.params;
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const openBookPage = useOpenBookPage();
  const { outbox } = useChatClient();
  const channel = { kind: 'room', id: bookId } as const;
  const timeline = useTimeline(channel, messageId);
  useRouteDraft(timeline.channel, draft);
  const entry = useBookEntry(bookId);
  const query = useQuery(trpc.chat.getRoom.queryOptions({ bookId }));
  const room = query.data;
  const isCrowded = room && room.otherMemberCount > room.otherMembers.length;
  const refusal = useChannelDetails(
    timeline,
    query,
    isCrowded ? CROWDED_POLL_INTERVAL_MS : undefined,
  );

  // Another device, or a merge, may have added, moved or removed the book.
  const syncWheel = useSyncWheel();
  useEffect(() => void syncWheel(), [syncWheel, bookId, room?.access, refusal]);

  useEffect(() => {
    if (!room) {
      return;
    }
    void queryClient.invalidateQueries(trpc.chat.listRoomMembers.pathFilter());
    for (const id of room.formerBookIds) {
      void outbox.moveChannel(
        { kind: 'room', id },
        { kind: 'room', id: room.book.id },
      );
    }
    if (room.book.id !== bookId) {
      navigation.setParams({ bookId: room.book.id });
    }
  }, [room, bookId, outbox, navigation, queryClient, trpc]);

  if (refusal !== null && !entry) {
    return (
      <ClosedChannel title="Room" timeline={timeline} refusal={refusal}>
        <EmptyState
          icon={Armchair}
          title="Add the book to join in"
          message={refusal}
        >
          <Button
            label="Add a book"
            onPress={() =>
              navigation.navigate('AddBook', { target: 'reading' })
            }
          />
        </EmptyState>
      </ClosedChannel>
    );
  }

  const book = entry ? { ...entry.book, id: bookId } : room?.book;
  const canPost =
    entry !== undefined && ENTRY_POLICY[entry.state].canPostInRoom;
  const progress = entry && getSpoilerProgress(entry);
  const subtitle = room?.otherMemberCount
    ? formatCount(room.otherMemberCount, 'other reader')
    : book?.authors.join(', ');

  function draftQuestion(question: string): void {
    void outbox.appendToDraft(channel, question);
  }

  return (
    <Screen
      key={bookId}
      title={book?.title ?? 'Room'}
      subtitle={subtitle}
      actions={
        room && (
          <>
            <IconButton
              label="About this book"
              icon={BookText}
              onPress={() => openBookPage(room.book)}
            />
            {canPost && <MuteButton channel={channel} isMuted={room.isMuted} />}
          </>
        )
      }
    >
      <MembersStrip
        room={room}
        trailing={
          entry?.state === 'reading' && (
            <ProgressButton
              entry={entry}
              description="Spoilers for what you haven't reached stay folded. Nobody in this room sees your progress."
            />
          )
        }
      />
      <TimelineView
        timeline={timeline}
        canWrite={canPost}
        progress={progress}
        bookTitle={book?.title}
        emptyState={
          book && (
            <EmptyRoom
              book={book}
              onAsk={canPost ? draftQuestion : undefined}
            />
          )
        }
      />
      {canPost ? (
        <Composer timeline={timeline} progress={progress}>
          {entry.isPrivate && (
            <Notice
              icon={Lock}
              message="This book is private. Posting here shows that you have it."
            />
          )}
        </Composer>
      ) : (
        <ClosedFooter channel={channel}>
          {entry && <PreviewNotice entry={entry} />}
        </ClosedFooter>
      )}
    </Screen>
  );
}
