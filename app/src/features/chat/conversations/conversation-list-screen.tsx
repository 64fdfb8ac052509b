import type { Channel } from '@book-lovers/core/chat/channel';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNotice } from '../../../components/offline-notice';
import { PagedList } from '../../../components/paged-list';
import { useRefetchOnInboxChange } from '../../../state/chat/use-channel';
import { useTRPC } from '../../../state/connection/trpc';
import { Avatar } from '../../../ui/controls/avatar';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { SCREEN_MARGIN } from '../../../ui/theme';
import { ChannelRow, useUnsentChannels } from '../timeline/channel-row';

const AVATAR_SIZE = 50;

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN },
});

/** A conversation that so far exists only in the outbox. */
function UnsentConversationRow({ channel }: { channel: Channel }): ReactNode {
  const trpc = useTRPC();
  const navigation = useNavigation();
  const memberId = channel.id;
  const { data } = useQuery(
    trpc.chat.getConversationAccess.queryOptions({ memberId }),
  );
  return (
    <ChannelRow
      channel={channel}
      leading={<Avatar member={data?.member ?? null} size={AVATAR_SIZE} />}
      title={data?.member.displayName ?? 'Conversation'}
      onPress={() => navigation.navigate('Conversation', { memberId })}
    />
  );
}

export function ConversationListScreen(): ReactNode {
  const trpc = useTRPC();
  const navigation = useNavigation();
  const conversations = useInfiniteQuery(
    trpc.chat.listConversations.infiniteQueryOptions(
      {},
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
  useRefetchOnInboxChange(conversations.refetch);

  const listedIds = new Set(
    conversations.data?.pages.flatMap(({ items }) =>
      items.map(({ member }) => member.id),
    ),
  );
  const unsentRows = useUnsentChannels()
    .filter(({ kind, id }) => kind === 'conversation' && !listedIds.has(id))
    .map((channel) => (
      <UnsentConversationRow key={channel.id} channel={channel} />
    ));

  return (
    <Screen title="Messages">
      <View style={styles.notice}>
        {conversations.data ? (
          <OfflineNotice detail="New messages will arrive when you're back." />
        ) : (
          unsentRows
        )}
      </View>
      <PagedList
        query={conversations}
        header={<View>{unsentRows}</View>}
        getKey={({ member }) => member.id}
        renderItem={({ member, lastMessage, unreadCount }) => (
          <ChannelRow
            channel={{ kind: 'conversation', id: member.id }}
            leading={<Avatar member={member} size={AVATAR_SIZE} />}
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
          unsentRows.length === 0 && (
            <EmptyState
              icon={MessageCircle}
              title="No messages yet"
              message="You can write to anyone who shares two or more books with you."
            >
              <Button
                label="Find people"
                onPress={() =>
                  navigation.navigate('Tabs', { screen: 'People' })
                }
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
