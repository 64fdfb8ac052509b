import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { classifyApiError, getErrorMessage } from '../data/api/api-error';
import { Button } from '../ui/controls/button';
import { EmptyState } from '../ui/layout/empty-state';
import { LoadingState } from '../ui/layout/loading-state';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
}

/** The loading, offline or error state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (!query.error) {
    return <LoadingState />;
  }
  const content =
    classifyApiError(query.error) === 'offline'
      ? {
          icon: CloudOff,
          title: "You're offline",
          message: "This will load as soon as you're back online.",
        }
      : {
          icon: CircleAlert,
          title: "This didn't load",
          message: getErrorMessage(query.error),
        };
  return (
    <EmptyState {...content}>
      <Button
        label="Try again"
        variant="secondary"
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
