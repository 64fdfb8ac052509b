import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../../components/query-fallback';
import { useRefetchWhenSynced } from '../../../components/use-refetch-when-synced';
import { useTRPC } from '../../../state/connection/trpc';
import { useSyncWheel, useWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { MatchRow } from './match-row';

const styles = StyleSheet.create({
  others: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});

function NoMatchesCause(): ReactNode {
  const navigation = useNavigation();
  const syncWheel = useSyncWheel();
  const { pile, reading, shelf, stopped, status, error } = useWheel();
  const readEntries = [...reading, ...shelf];

  if (status !== 'ready') {
    return <QueryFallback query={{ error, refetch: syncWheel }} />;
  }
  if (readEntries.some(({ isPrivate }) => !isPrivate)) {
    return (
      <EmptyState
        icon={Users}
        title="No one shares a book with you yet"
        message="They'll show up here as soon as they add one of yours."
      >
        <Button
          label="Invite someone who reads"
          onPress={() => navigation.navigate('InviteFriends')}
        />
      </EmptyState>
    );
  }

  const isWheelEmpty = readEntries.length + pile.length + stopped.length === 0;
  const wording = isWheelEmpty
    ? {
        title: 'Add books to find people.',
        message:
          "Everyone who shares a book that you've read or are reading shows up here.",
      }
    : {
        title: "People meet over books they've read",
        message:
          "Your pile, private books and unfinished ones don't count. Start a book, or add one you've read.",
      };
  return (
    <EmptyState icon={Users} {...wording}>
      <Button
        label="Add a book you've read"
        onPress={() => navigation.navigate('AddBook', { target: 'shelf' })}
      />
    </EmptyState>
  );
}

/** Says why People is empty, and shows who else is here. */
export function NoMatches(): ReactNode {
  const trpc = useTRPC();
  const query = useQuery(trpc.people.listOtherReaders.queryOptions());
  useRefetchWhenSynced(query.refetch);
  const others = query.data ?? [];

  return (
    <>
      <NoMatchesCause />
      {others.length > 0 && (
        <View style={styles.others}>
          <SectionHeading title="Other readers here" />
          {others.map((match) => (
            <MatchRow key={match.member.id} match={match} />
          ))}
        </View>
      )}
    </>
  );
}
