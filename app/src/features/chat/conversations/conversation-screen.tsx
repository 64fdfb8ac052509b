import { useQuery } from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../shell/routes';
import { useTimeline } from '../../../state/chat/use-channel';
import { useTRPC } from '../../../state/connection/trpc';
import { IconButton } from '../../../ui/controls/icon-button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { createStylesHook, SCREEN_MARGIN } from '../../../ui/theme';
import { CommonBooks } from '../../people/matches/common-books';
import { MemberMenu } from '../../people/safety/member-menu';
import { AvatarLink } from '../timeline/avatar-link';
import { ClosedChannel, ClosedFooter } from '../timeline/closed-channel';
import { Composer } from '../timeline/composer';
import { TimelineView } from '../timeline/timeline-view';
import { useChannelDetails } from '../timeline/use-channel-details';
import { useRouteDraft } from '../timeline/use-route-draft';

const useStyles = createStylesHook((colors) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  commonBooks: { paddingHorizontal: SCREEN_MARGIN },
}));

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactNode {
  const { memberId, draft } = route.params;
  const styles = useStyles();
  const trpc = useTRPC();
  const timeline = useTimeline({ kind: 'conversation', id: memberId });
  const { channel } = timeline;
  useRouteDraft(channel, draft);
  const access = useQuery(
    trpc.chat.getConversationAccess.queryOptions({ memberId }),
  );
  const closure = useChannelDetails(timeline, access);
  const { member, isMemberVisible, refusal } = access.data ?? {};
  // Offline, with no reply yet, the member can still write a draft.
  const canWrite = !refusal && access.isFetched;

  if (closure) {
    return (
      <ClosedChannel title="Conversation" timeline={timeline} refusal={closure}>
        <EmptyState
          icon={UserX}
          title={closure}
          message="They may have left Book Lovers Social."
        />
      </ClosedChannel>
    );
  }
  return (
    <Screen
      key={memberId}
      title={member?.displayName ?? (access.isFetched ? 'Conversation' : '')}
      actions={
        member && (
          <>
            {canWrite && (
              <IconButton
                label="Read a book together"
                icon={BookUser}
                onPress={() =>
                  navigation.navigate('NewGroup', { inviteeIds: [memberId] })
                }
              />
            )}
            {isMemberVisible && <AvatarLink member={member} />}
            <MemberMenu member={member} />
          </>
        )
      }
    >
      <View style={styles.divider} />
      <TimelineView
        timeline={timeline}
        canWrite={canWrite}
        emptyState={
          isMemberVisible && (
            <View style={styles.commonBooks}>
              <CommonBooks memberId={memberId} canMessage={canWrite} />
            </View>
          )
        }
      />
      {refusal && (
        <ClosedFooter channel={channel}>
          <Notice message={refusal} />
        </ClosedFooter>
      )}
      {canWrite && <Composer timeline={timeline} />}
    </Screen>
  );
}
