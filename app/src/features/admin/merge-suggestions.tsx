import type { DuplicatePair } from '@book-lovers/core/books/book-summary';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../components/query-fallback';
import { getErrorMessage } from '../../data/api/api-error';
import { useTRPC } from '../../state/connection/trpc';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/controls/text';
import { Notice } from '../../ui/layout/notice';
import { SPACING } from '../../ui/theme';
import { BookSummaryRow } from './book-summary-row';
import { MergeConfirmation } from './merge-confirmation';

const styles = StyleSheet.create({
  pair: { gap: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});

function PairCard({ source, target }: DuplicatePair): ReactNode {
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const dismissal = useMutation(
    trpc.books.dismissDuplicatePair.mutationOptions({
      onSuccess: () =>
        queryClient.invalidateQueries(
          trpc.books.listDuplicatePairs.queryFilter(),
        ),
    }),
  );
  return (
    <View role="group" aria-label={target.book.title} style={styles.pair}>
      <BookSummaryRow summary={target} />
      <BookSummaryRow summary={source} />
      <View style={styles.actions}>
        <Button
          label="Same book"
          isCompact
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label="Different books"
          variant="secondary"
          isCompact
          isBusy={dismissal.isPending}
          onPress={() =>
            dismissal.mutate({ bookIds: [source.book.id, target.book.id] })
          }
        />
      </View>
      {dismissal.error && (
        <Notice tone="error" message={getErrorMessage(dismissal.error)} />
      )}
      {isConfirming && (
        <MergeConfirmation
          source={source}
          target={target}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

/** The pairs that the server takes for one work, but never merges by itself. */
export function MergeSuggestions(): ReactNode {
  const query = useQuery(useTRPC().books.listDuplicatePairs.queryOptions());
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    query.data.length > 0 && (
      <>
        <Text variant="heading">These may be one book</Text>
        {query.data.map((pair) => (
          <PairCard key={pair.source.book.id + pair.target.book.id} {...pair} />
        ))}
      </>
    )
  );
}
