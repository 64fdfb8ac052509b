import { useQuery } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-round-x';
import { useEffect, type ReactNode } from 'react';
import { classifyApiError } from '../../../data/api/api-error';
import type { ScreenProps } from '../../../shell/routes';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { QueryFallback } from '../../../components/query-fallback';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefetchOnFocus } from '../../../state/connection/use-refetch-on-focus';
import { useSession } from '../../../state/session/session-provider';
import { MemberWheel } from './member-wheel';
import { useMessageAccess } from '../../../components/use-message-access';

function MemberWheelLoader({ memberId }: { memberId: string }): ReactNode {
  const trpc = useTRPC();
  const query = useQuery(
    trpc.people.getMemberWheelPreview.queryOptions({ memberId }),
  );
  const messageAccess = useMessageAccess(memberId);
  useRefetchOnFocus(query.refetch);

  // Checked first, so that a block or a deletion also hides a cached wheel.
  if (query.error && classifyApiError(query.error) === 'rejected') {
    return (
      <Screen title="">
        <EmptyState icon={UserX} title="This wheel isn't available" />
      </Screen>
    );
  }
  // The refusal's text resizes the wheel, so both replies are awaited.
  if (!query.data || messageAccess.isLoading) {
    return (
      <Screen title="">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <MemberWheel preview={query.data} messageAccess={messageAccess} />;
}

/** A link to the member's own id leads to My wheel. */
export function MemberWheelScreen({
  route,
  navigation,
}: ScreenProps<'MemberWheel'>): ReactNode {
  const { memberId } = route.params;
  const isOwnWheel = useSession().memberId === memberId;

  useEffect(() => {
    if (isOwnWheel) {
      navigation.popTo('Tabs', { screen: 'MyWheel' });
    }
  }, [isOwnWheel, navigation]);

  return (
    !isOwnWheel && <MemberWheelLoader key={memberId} memberId={memberId} />
  );
}
