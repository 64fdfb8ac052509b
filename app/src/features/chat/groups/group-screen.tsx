import type { ReadingGroup } from '@book-lovers/core/chat/reading-group';
import {
  getProgressPercent,
  getSpoilerProgress,
} from '@book-lovers/core/wheel/progress';
import { useQuery } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useState, type ReactNode } from 'react';
import { QueryFallback } from '../../../components/query-fallback';
import { useOpenBookPage } from '../../../components/use-open-book-page';
import type { ScreenProps } from '../../../shell/routes';
import { useChatClient } from '../../../state/chat/chat-provider';
import { useTimeline } from '../../../state/chat/use-channel';
import { useTRPC } from '../../../state/connection/trpc';
import { useSession } from '../../../state/session/session-provider';
import { useSyncWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { ClosedChannel } from '../timeline/closed-channel';
import { Composer } from '../timeline/composer';
import { MuteButton } from '../timeline/mute-button';
import { TimelineView } from '../timeline/timeline-view';
import {
  useBookEntry,
  useChannelDetails,
} from '../timeline/use-channel-details';
import { GroupDetailsSheet } from './group-details-sheet';
import { GroupInvitation } from './group-invitation';
import { GroupProgress } from './group-progress';

const TITLE = 'Reading group';

function JoinedGroup({
  group,
  messageId,
}: {
  group: ReadingGroup;
  messageId: string | undefined;
}): ReactNode {
  const { book, members, invitees } = group;
  const channel = { kind: 'group', id: group.id } as const;
  const timeline = useTimeline(channel, messageId);
  const entry = useBookEntry(book.id);
  const openBookPage = useOpenBookPage();
  const { memberId } = useSession();
  // Just after joining, the server has an entry that the device has yet to sync.
  const isBookMissing =
    !entry &&
    members.some(
      ({ id, progressPercent }) => id === memberId && progressPercent === null,
    );
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const openDetails = (): void => setAreDetailsOpen(true);
  const progress = entry && getSpoilerProgress(entry);

  return (
    <Screen
      title={book.title}
      subtitle={TITLE}
      actions={
        <>
          <MuteButton channel={channel} isMuted={group.isMuted} />
          <IconButton
            label="Group details"
            icon={Ellipsis}
            onPress={openDetails}
          />
        </>
      }
    >
      <GroupProgress group={group} entry={entry} onOpenDetails={openDetails} />
      <TimelineView
        timeline={timeline}
        canWrite
        progress={progress}
        bookTitle={book.title}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={
              members.length === 1 && invitees.length > 0
                ? 'Waiting for the others to join'
                : 'Say hello'
            }
            message="Each message carries its writer's progress, and unfolds when the reader gets there."
          />
        }
      />
      <Composer
        timeline={timeline}
        progress={progress}
        defaultSpoilerPercent={entry && getProgressPercent(entry)}
      >
        {isBookMissing && (
          <Notice
            message="This book isn't on your wheel, so your messages aren't folded unless you mark them."
            action={
              <Button
                label="Add it"
                variant="plain"
                isCompact
                onPress={() => openBookPage(book)}
              />
            }
          />
        )}
      </Composer>
      {areDetailsOpen && (
        <GroupDetailsSheet
          group={group}
          onClose={() => setAreDetailsOpen(false)}
        />
      )}
    </Screen>
  );
}

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const { groupId, messageId } = route.params;
  const { memberId } = useSession();
  const timeline = useChatClient().getTimeline({ kind: 'group', id: groupId });
  const query = useQuery(useTRPC().chat.getGroup.queryOptions({ groupId }));
  const refusal = useChannelDetails(timeline, query);
  const group = query.data;

  // Joining adds the book to the pile, and another device may set the progress.
  const syncWheel = useSyncWheel();
  const ownProgress = group?.members.find(
    ({ id }) => id === memberId,
  )?.progressPercent;
  useEffect(() => void syncWheel(), [syncWheel, ownProgress, group?.book.id]);

  if (refusal) {
    return (
      <ClosedChannel title={TITLE} timeline={timeline} refusal={refusal}>
        <EmptyState
          icon={UsersRound}
          title={refusal}
          message="Its host can invite you, if you share two books."
        />
      </ClosedChannel>
    );
  }
  if (!group) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return group.inviter ? (
    <GroupInvitation group={group} />
  ) : (
    <JoinedGroup key={groupId} group={group} messageId={messageId} />
  );
}
