import { formatNumber } from '@book-lovers/core/text/format-count';
import { useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { Fragment, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../../components/query-fallback';
import type { ApiOutputs } from '../../../data/api/api-client';
import { useTRPC } from '../../../state/connection/trpc';
import { Avatar } from '../../../ui/controls/avatar';
import { Button } from '../../../ui/controls/button';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { Sheet } from '../../../ui/overlays/sheet';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { AvatarLink } from '../timeline/avatar-link';

type Room = ApiOutputs['chat']['getRoom'];
type RoomMember = ApiOutputs['chat']['listRoomMembers']['items'][number];

export const MEMBER_SECTIONS = [
  { state: 'reading', title: 'Reading now' },
  { state: 'shelf', title: 'Read it' },
  { state: 'pile', title: 'On their pile' },
] as const;

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  members: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingLeft: SPACING.md,
  },
  caption: { paddingHorizontal: SPACING.sm },
}));

export function useRoomMembers(bookId: string): {
  members: RoomMember[];
  query: UseInfiniteQueryResult<unknown, unknown>;
} {
  const query = useInfiniteQuery(
    useTRPC().chat.listRoomMembers.infiniteQueryOptions(
      { bookId },
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
  // A member who moves between two requests is on both pages.
  const membersById = new Map(
    query.data?.pages
      .flatMap(({ items }) => items)
      .map((member) => [member.id, member]),
  );
  return { members: [...membersById.values()], query };
}

function MembersSheet({
  bookId,
  onClose,
}: {
  bookId: string;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const { members, query } = useRoomMembers(bookId);

  function openWheel(memberId: string): void {
    onClose();
    navigation.navigate('MemberWheel', { memberId });
  }

  return (
    <Sheet title="Readers" onClose={onClose}>
      {!query.data && <QueryFallback query={query} />}
      <View>
        {MEMBER_SECTIONS.map(({ state, title }) =>
          members
            .filter((member) => member.state === state)
            .map((member, index) => (
              <Fragment key={member.id}>
                {index === 0 && <SectionHeading title={title} />}
                <ListRow
                  leading={<Avatar member={member} />}
                  onPress={() => openWheel(member.id)}
                >
                  <Text variant="name">{member.displayName}</Text>
                </ListRow>
              </Fragment>
            )),
        )}
      </View>
      {query.hasNextPage && (
        <Button
          label={
            query.isFetchNextPageError
              ? "The rest didn't load. Try again"
              : 'Show more'
          }
          variant="plain"
          isBusy={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}

interface MembersStripProps {
  /** The strip keeps its height while this loads. */
  room: Room | undefined;
  trailing: ReactNode;
}

export function MembersStrip({ room, trailing }: MembersStripProps): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.members}
      >
        {room?.otherMemberCount === 0 && (
          <Text variant="caption" color="textMuted" style={styles.caption}>
            No other readers yet
          </Text>
        )}
        {room?.otherMembers.map((member) => (
          <AvatarLink key={member.id} member={member} />
        ))}
      </ScrollView>
      {room && room.otherMemberCount > 0 && (
        <Button
          label="See all"
          accessibilityLabel={`See all readers: ${formatNumber(room.otherMemberCount)}`}
          variant="plain"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {trailing}
      {room && isSheetOpen && (
        <MembersSheet
          bookId={room.book.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
