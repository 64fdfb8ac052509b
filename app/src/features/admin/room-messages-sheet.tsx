import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '../../components/query-fallback';
import { useTRPC } from '../../state/connection/trpc';
import { ListRow } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';
import { Sheet } from '../../ui/overlays/sheet';
import { formatTimestamp } from './format-timestamp';

interface RoomMessagesSheetProps {
  reportId: number;
  onClose: () => void;
}

/** The reported member's latest room messages, which a block hides in the rooms. */
export function RoomMessagesSheet({
  reportId,
  onClose,
}: RoomMessagesSheetProps): ReactNode {
  const query = useQuery(
    useTRPC().moderation.listReportedMemberMessages.queryOptions({ reportId }),
  );
  return (
    <Sheet title="Their latest room messages" onClose={onClose}>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <Text color="textMuted">They have no messages in any room.</Text>
      )}
      <View>
        {query.data?.map(({ id, bookTitle, body, createdAt }) => (
          <ListRow key={id}>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {formatTimestamp(createdAt)} · {bookTitle}
            </Text>
            <Text selectable>{body}</Text>
          </ListRow>
        ))}
      </View>
    </Sheet>
  );
}
