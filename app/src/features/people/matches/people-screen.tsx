import type { MatchOrder } from '@book-lovers/core/people/match';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineNotice } from '../../../components/offline-notice';
import { PagedList } from '../../../components/paged-list';
import { useRefetchWhenSynced } from '../../../components/use-refetch-when-synced';
import { useHasUnseenActivity } from '../../../state/activity/use-has-unseen-activity';
import { useTRPC } from '../../../state/connection/trpc';
import { useWheel } from '../../../state/wheel/use-wheel';
import { IconButton } from '../../../ui/controls/icon-button';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/controls/text';
import { Screen } from '../../../ui/layout/screen';
import { createStylesHook, RADIUS, SPACING } from '../../../ui/theme';
import { SuggestionStrip } from '../../books/suggestions/suggestion-strip';
import { MatchRow } from './match-row';
import { NoMatches } from './no-matches';

const ORDER_OPTIONS = [
  { value: 'mostShared', label: 'Most shared' },
  { value: 'closestTaste', label: 'Closest taste' },
] as const;

const useStyles = createStylesHook((colors) => ({
  header: { gap: SPACING.xl },
  order: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  outdated: { opacity: 0.4 },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 9,
    height: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shelf,
    pointerEvents: 'none',
  },
}));

function HeaderActions(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasUnseenActivity = useHasUnseenActivity();
  return (
    <>
      <View>
        <IconButton
          label={hasUnseenActivity ? 'Activity, new' : 'Activity'}
          icon={Bell}
          onPress={() => navigation.navigate('Activity')}
        />
        {hasUnseenActivity && <View style={styles.dot} />}
      </View>
      <IconButton
        label="Friends"
        icon={UserSearch}
        onPress={() => navigation.navigate('Following')}
      />
      <IconButton
        label="Invite a friend"
        icon={UserPlus}
        onPress={() => navigation.navigate('InviteFriends')}
      />
    </>
  );
}

interface OrderControlProps {
  order: MatchOrder;
  onChange: (order: MatchOrder) => void;
}

function OrderControl({ order, onChange }: OrderControlProps): ReactNode {
  const styles = useStyles();
  const hasRatings = useWheel().shelf.some(({ rating }) => rating !== null);
  const hints: Record<MatchOrder, string> = {
    mostShared: 'Who has read the most of your books',
    closestTaste: hasRatings
      ? 'By your stars, your five and your rarer books'
      : 'Give a few books stars, and this gets sharper',
  };
  return (
    <View style={styles.order}>
      <SegmentedControl
        label="Order"
        options={ORDER_OPTIONS}
        value={order}
        onChange={onChange}
      />
      <Text variant="caption" color="textMuted" align="center">
        {hints[order]}
      </Text>
    </View>
  );
}

export function PeopleScreen(): ReactNode {
  const styles = useStyles();
  const trpc = useTRPC();
  const [order, setOrder] = useState<MatchOrder>('mostShared');
  const query = useInfiniteQuery(
    trpc.people.listMatches.infiniteQueryOptions(
      { order },
      {
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: keepPreviousData,
      },
    ),
  );
  useRefetchWhenSynced(query.refetch);
  const isEmpty = query.data?.pages[0]?.items.length === 0;

  return (
    <Screen title="People" actions={<HeaderActions />}>
      <PagedList
        query={query}
        header={
          <View style={styles.header}>
            {query.data && (
              <OfflineNotice detail="This list may be out of date." />
            )}
            <SuggestionStrip />
            {!isEmpty && <OrderControl order={order} onChange={setOrder} />}
          </View>
        }
        getKey={(match) => match.member.id}
        renderItem={(match) => (
          <View style={query.isPlaceholderData && styles.outdated}>
            <MatchRow match={match} />
          </View>
        )}
        emptyState={<NoMatches />}
      />
    </Screen>
  );
}
