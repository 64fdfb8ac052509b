import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { SCREEN_MARGIN } from '../../../ui/theme';
import { ChannelRow } from '../timeline/channel-row';
import { OfflineNotice } from '../../../components/offline-notice';
import { useTRPC } from '../../../state/connection/trpc';
import { PagedList } from '../../../components/paged-list';
import { useRefetchOnInboxChange } from './use-refetch-on-inbox-change';

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN },
});

export function ConversationListScreen(): ReactNode {
  const trpc = useTRPC();
  const navigation = useNavigation();
  const threads = useInfiniteQuery(
    trpc.chat.listConversations.infiniteQueryOptions(
      {},
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
  useRefetchOnInboxChange(threads.refetch);

  return (
    <Screen title="Messages">
      <View style={styles.notice}>
        {threads.data && (
          <OfflineNotice detail="New messages will arrive when you're back." />
        )}
      </View>
      <PagedList
        query={threads}
        getKey={(thread) => thread.member.id}
        renderItem={({ member, lastMessage, unreadCount }) => (
          <ChannelRow
            leading={<Avatar member={member} size={50} />}
            title={member.displayName}
            lastMessage={lastMessage}
            placeholder="No messages"
            unreadCount={unreadCount}
            onPress={() =>
              navigation.navigate('Conversation', { memberId: member.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title="No messages yet"
            message="You can write to anyone who shares two or more books with you."
          >
            <Button
              label="Find people"
              onPress={() => navigation.navigate('Tabs', { screen: 'People' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
