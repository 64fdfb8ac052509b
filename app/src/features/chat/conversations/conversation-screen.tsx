import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../shell/routes';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { createStylesHook, SCREEN_MARGIN } from '../../../ui/theme';
import { AvatarLink } from '../timeline/avatar-link';
import { ChatFooter } from '../timeline/chat-footer';
import { Composer } from '../timeline/composer';
import { TimelineView } from '../timeline/timeline-view';
import { useChannel } from '../../../state/chat/use-channel';
import { CommonBooks } from '../../people/matches/common-books';
import { MemberMenu } from '../../people/safety/member-menu';
import { useConversationAccess } from './use-conversation-access';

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
  const stores = useChannel({ kind: 'thread', id: memberId });
  const { outbox } = stores;
  const { member, isMemberVisible, refusal, isLoading } = useConversationAccess(
    memberId,
    outbox,
  );

  useEffect(() => {
    if (draft) {
      void outbox.appendToDraft(draft);
      navigation.setParams({ draft: undefined });
    }
  }, [draft, outbox, navigation]);

  function draftSuggestion(suggestion: string): void {
    void outbox.appendToDraft(suggestion);
  }

  if (refusal && !member) {
    return (
      <Screen title="Conversation">
        <EmptyState
          icon={UserX}
          title={refusal}
          message="They may have left Book Lovers Social."
        />
      </Screen>
    );
  }
  return (
    <Screen
      key={memberId}
      title={member?.displayName ?? (isLoading ? '' : 'Conversation')}
      actions={
        member && (
          <>
            {isMemberVisible && <AvatarLink member={member} />}
            <MemberMenu member={member} />
          </>
        )
      }
    >
      <View style={styles.divider} />
      <TimelineView
        stores={stores}
        emptyState={
          isMemberVisible && (
            <View style={styles.commonBooks}>
              <CommonBooks
                memberId={memberId}
                onSuggest={refusal ? undefined : draftSuggestion}
              />
            </View>
          )
        }
      />
      {refusal && (
        <ChatFooter>
          <Notice message={refusal} />
        </ChatFooter>
      )}
      {!refusal && !isLoading && <Composer outbox={outbox} />}
    </Screen>
  );
}
