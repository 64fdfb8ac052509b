import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { Button } from '../../../ui/controls/button';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { QueryFallback } from '../../../components/query-fallback';

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});

interface MemberActionListProps {
  query: UseQueryResult<MemberSummary[], unknown>;
  actionLabel: string;
  onAction: (member: MemberSummary) => void;
  emptyState: ReactNode;
}

/** A list of members with one button on each row. */
export function MemberActionList({
  query,
  actionLabel,
  onAction,
  emptyState,
}: MemberActionListProps): ReactNode {
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (query.data.length === 0) {
    return emptyState;
  }
  return (
    <FlatList
      data={query.data}
      keyExtractor={(member) => member.id}
      contentContainerStyle={styles.list}
      renderItem={({ item: member }) => (
        <ListRow
          leading={<Avatar member={member} />}
          trailing={
            <Button
              label={actionLabel}
              accessibilityLabel={`${actionLabel} ${member.displayName}`}
              variant="secondary"
              isCompact
              onPress={() => onAction(member)}
            />
          }
        >
          <Text variant="name" numberOfLines={2}>
            {member.displayName}
          </Text>
        </ListRow>
      )}
    />
  );
}
