import {
  MAX_NAME_RESULT_COUNT,
  nameSearchSchema,
} from '@book-lovers/core/activity/following';
import { MAX_DISPLAY_NAME_LENGTH } from '@book-lovers/core/limits';
import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNotice } from '../../../components/offline-notice';
import { QueryFallback } from '../../../components/query-fallback';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefetchOnFocus } from '../../../state/connection/use-refetch-on-focus';
import { Button } from '../../../ui/controls/button';
import { SearchField } from '../../../ui/forms/search-field';
import { useDebouncedValue } from '../../../ui/forms/use-debounced-value';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { MemberSections } from './member-sections';

const SEARCH_DEBOUNCE_MS = 250;

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});

function InvitePrompt(wording: { title: string; message: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState icon={UserSearch} {...wording}>
      <Button
        label="Invite a friend"
        onPress={() => navigation.navigate('InviteFriends')}
      />
    </EmptyState>
  );
}

function SearchResults({ name }: { name: string }): ReactNode {
  const query = useQuery(
    useTRPC().activity.searchMembers.queryOptions(
      { query: name },
      { placeholderData: keepPreviousData },
    ),
  );
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const title =
    query.data.length < MAX_NAME_RESULT_COUNT
      ? 'Members'
      : `The ${MAX_NAME_RESULT_COUNT} closest names`;
  return (
    <MemberSections
      sections={[{ title, data: query.data }]}
      onRefresh={query.refetch}
      emptyState={
        <InvitePrompt
          title="Nobody found"
          message="Your friend may use a pen name, or have chosen not to be found."
        />
      }
    />
  );
}

function FriendList(): ReactNode {
  const { activity } = useTRPC();
  const queryClient = useQueryClient();
  const followed = useQuery(activity.listFollowedMembers.queryOptions());
  const { data: invitees = [] } = useQuery(
    activity.listInvitees.queryOptions(),
  );
  const { data: inviter } = useQuery(activity.getInviter.queryOptions());
  useRefetchOnFocus(followed.refetch);

  if (!followed.data) {
    return <QueryFallback query={followed} />;
  }
  const inviters = inviter ? [inviter.member] : [];
  const listedIds = new Set([...invitees, ...inviters].map(({ id }) => id));
  return (
    <>
      <OfflineNotice />
      <MemberSections
        sections={[
          { title: 'Joined by your invite', data: invitees },
          { title: 'Invited you', data: inviters },
          {
            title: 'You follow',
            data: followed.data.filter(({ id }) => !listedIds.has(id)),
          },
        ]}
        onRefresh={() => queryClient.invalidateQueries(activity.pathFilter())}
        emptyState={
          <InvitePrompt
            title="Follow your friends"
            message="Search for a name, and you'll see in Activity what they start and finish. Only you see whom you follow."
          />
        }
      />
    </>
  );
}

export function FollowingScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const name = nameSearchSchema.safeParse({ query }).data?.query;

  return (
    <Screen title="Friends">
      <View style={styles.search}>
        <SearchField
          label="Search members by name"
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      {name ? <SearchResults name={name} /> : <FriendList />}
    </Screen>
  );
}
