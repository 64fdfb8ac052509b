import type { ListedMember } from '@book-lovers/core/activity/following';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { FollowToggle } from '../../../components/follow-button';
import { MemberRow } from '../../../components/member-row';
import { Text } from '../../../ui/controls/text';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { useRefreshControl } from '../../../ui/layout/use-refresh-control';
import { LIST_WINDOW_SIZE, SCREEN_MARGIN, SPACING } from '../../../ui/theme';

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  empty: { flexGrow: 1 },
});

function FriendRow({ member }: { member: ListedMember }): ReactNode {
  const navigation = useNavigation();
  return (
    <MemberRow
      member={member}
      label={member.displayName}
      action={member.canFollow && <FollowToggle member={member} />}
      onPress={() =>
        navigation.navigate('MemberWheel', { memberId: member.id })
      }
    >
      <Text variant="name" numberOfLines={2}>
        {member.displayName}
      </Text>
      {member.bio ? (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {member.bio}
        </Text>
      ) : null}
    </MemberRow>
  );
}

interface MemberSectionsProps {
  /** Empty sections are omitted. */
  sections: { title: string; data: ListedMember[] }[];
  onRefresh: () => Promise<unknown>;
  emptyState: ReactElement;
}

export function MemberSections({
  sections,
  onRefresh,
  emptyState,
}: MemberSectionsProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const visibleSections = sections.filter(({ data }) => data.length > 0);
  return (
    <SectionList
      sections={visibleSections}
      keyExtractor={(member) => member.id}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.title} />
      )}
      renderItem={({ item }) => <FriendRow member={item} />}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={
        visibleSections.length > 0 ? styles.list : styles.empty
      }
    />
  );
}
