import { useInfiniteQuery } from '@tanstack/react-query';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/layout/empty-state';
import { ListRow } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';
import { useTRPC } from '../../state/connection/trpc';
import { PagedList } from '../../components/paged-list';
import { formatTimestamp } from './format-timestamp';

export function FeedbackSection(): ReactNode {
  const trpc = useTRPC();
  const query = useInfiniteQuery(
    trpc.moderation.listFeedback.infiniteQueryOptions(
      {},
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );

  return (
    <PagedList
      query={query}
      getKey={(feedback) => String(feedback.id)}
      renderItem={(feedback) => (
        <ListRow>
          <Text variant="name">{feedback.authorName}</Text>
          <Text selectable>{feedback.body}</Text>
          <Text variant="caption" color="textMuted">
            {formatTimestamp(feedback.createdAt)}
          </Text>
        </ListRow>
      )}
      emptyState={
        <EmptyState
          icon={MessageSquareText}
          title="No feedback yet"
          message="What members send from Profile shows up here."
        />
      }
    />
  );
}
