import type { MatchOrder } from '@book-lovers/core/people/match';
import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { IconButton } from '../../../ui/controls/icon-button';
import { Screen } from '../../../ui/layout/screen';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/controls/text';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { OfflineNotice } from '../../../components/offline-notice';
import { PagedList } from '../../../components/paged-list';
import { MatchRow } from './match-row';
import { useMatches } from './use-matches';

const ORDER_OPTIONS = [
  { value: 'mostShared', label: 'Most shared' },
  { value: 'closestTaste', label: 'Closest taste' },
] as const;

const ORDER_HINTS: Record<MatchOrder, string> = {
  mostShared: 'Who has read the most of your books',
  closestTaste: 'Whose shelf is most like yours, large or small',
};

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
});

export function PeopleScreen(): ReactNode {
  const navigation = useNavigation();
  const [order, setOrder] = useState<MatchOrder>('mostShared');
  const query = useMatches(order);
  const isEmpty = query.data?.pages[0]?.items.length === 0;

  return (
    <Screen
      title="People"
      actions={
        <IconButton
          label="Invite a friend"
          icon={UserPlus}
          onPress={() => navigation.navigate('InviteFriends')}
        />
      }
    >
      <View style={styles.controls}>
        {query.data && <OfflineNotice detail="This list may be out of date." />}
        {!isEmpty && (
          <>
            <SegmentedControl
              label="Order"
              options={ORDER_OPTIONS}
              value={order}
              onChange={setOrder}
            />
            <Text variant="caption" color="textMuted" align="center">
              {ORDER_HINTS[order]}
            </Text>
          </>
        )}
      </View>
      <PagedList
        key={order}
        query={query}
        getKey={(match) => match.member.id}
        renderItem={(match) => <MatchRow match={match} />}
        emptyState={
          <EmptyState
            icon={Users}
            title="Add books to find people."
            message="Everyone who shares a book that you've read or are reading shows up here."
          >
            <Button
              label="Add a book you've read"
              onPress={() =>
                navigation.navigate('AddBook', { target: 'shelf' })
              }
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
