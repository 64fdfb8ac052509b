import type { StoredBook } from '@book-lovers/core/books/book';
import type { Opinion } from '@book-lovers/core/discovery/book-page';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OpinionRow } from '../../../components/opinion-row';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefetchOnFocus } from '../../../state/connection/use-refetch-on-focus';
import { Button } from '../../../ui/controls/button';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { ReplySheet } from './reply-sheet';

/** Other members' shown notes and reviews. */
export function OpinionList({ book }: { book: StoredBook }): ReactNode {
  const trpc = useTRPC();
  const [repliedOpinion, setRepliedOpinion] = useState<Opinion | null>(null);
  const query = useInfiniteQuery(
    trpc.people.listOpinions.infiniteQueryOptions(
      { bookId: book.id },
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
  useRefetchOnFocus(query.refetch);
  // An opinion that moves down between two requests is on both pages.
  const opinionsByMemberId = new Map(
    query.data?.pages
      .flatMap((page) => page.items)
      .map((opinion) => [opinion.member.id, opinion]),
  );

  return (
    <View>
      {opinionsByMemberId.size > 0 && (
        <SectionHeading title="Notes and reviews" />
      )}
      {Array.from(opinionsByMemberId, ([memberId, opinion]) => (
        <OpinionRow
          key={memberId}
          book={book}
          opinion={opinion}
          actions={
            <Button
              label="Reply"
              accessibilityLabel={`Reply to ${opinion.member.displayName}`}
              variant="plain"
              isCompact
              onPress={() => setRepliedOpinion(opinion)}
            />
          }
        />
      ))}
      {(query.hasNextPage || query.isError) && (
        <Button
          label={
            query.isError
              ? "We couldn't check for reviews. Try again"
              : 'Show more'
          }
          variant="plain"
          isBusy={query.isFetching}
          onPress={() =>
            void (query.hasNextPage ? query.fetchNextPage() : query.refetch())
          }
        />
      )}
      {repliedOpinion && (
        <ReplySheet
          book={book}
          opinion={repliedOpinion}
          onClose={() => setRepliedOpinion(null)}
        />
      )}
    </View>
  );
}
