import { getReadingProgress } from '@book-lovers/core/chat/spoilers';
import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { Screen } from '../../../ui/layout/screen';
import { TimelineView } from '../timeline/timeline-view';
import { ClosedRoom } from './closed-room';
import { EmptyRoom } from './empty-room';
import { MembersStrip } from './members-strip';
import { PreviewFooter } from './preview-footer';
import { ProgressButton } from './progress-button';
import { RoomComposer } from './room-composer';
import { useRoom } from './use-room';

export function RoomScreen({ route }: ScreenProps<'Room'>): ReactNode {
  const { bookId } = route.params;
  const { stores, room, entry, refusal } = useRoom(bookId);
  if (refusal !== null && !entry) {
    return <ClosedRoom refusal={refusal} />;
  }

  const book = room?.book ?? entry?.book;
  const canPost = entry !== undefined && entry.state !== 'pile';
  const subtitle = room?.otherMemberCount
    ? formatCount(room.otherMemberCount, 'other reader')
    : book?.authors.join(', ');

  function draftQuestion(question: string): void {
    void stores.outbox.appendToDraft(question);
  }

  return (
    <Screen key={bookId} title={book?.title ?? 'Room'} subtitle={subtitle}>
      <MembersStrip
        room={room}
        trailing={
          entry?.state === 'reading' && <ProgressButton entry={entry} />
        }
      />
      <TimelineView
        stores={stores}
        progress={entry && getReadingProgress(entry)}
        emptyState={
          book && (
            <EmptyRoom
              book={book}
              onAsk={canPost ? draftQuestion : undefined}
            />
          )
        }
      />
      {canPost && (
        <RoomComposer outbox={stores.outbox} isBookPrivate={entry.isPrivate} />
      )}
      {entry?.state === 'pile' && <PreviewFooter entryId={entry.id} />}
    </Screen>
  );
}
