import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../../components/query-fallback';
import type { ScreenProps } from '../../../shell/routes';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { useSyncWheel, useWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { CardScreen } from '../share-card/card-screen';
import { createFiveCard, formatSharedFive } from './shared-five';

const TITLE = 'Share my five';

export function ShareFiveScreen({
  navigation,
}: ScreenProps<'ShareFive'>): ReactNode {
  const { displayName, inviteLink } = useCurrentMember();
  const { five, status, error } = useWheel();
  const syncWheel = useSyncWheel();
  const books = five.flatMap((entry) => entry?.book ?? []);

  if (books.length > 0) {
    const sharedFive = { displayName, inviteLink, books };
    return (
      <CardScreen
        title={TITLE}
        content={createFiveCard(sharedFive)}
        text={formatSharedFive(sharedFive)}
        fileName="my-five.png"
        hint="The card carries your invite link."
      />
    );
  }
  return (
    <Screen title={TITLE} isScrollable>
      {status === 'ready' ? (
        <EmptyState
          icon={Award}
          title="Your five is empty"
          message="Choose a book or two, and your card will be here."
        >
          <Button
            label="Choose my five"
            onPress={() => navigation.popTo('Five')}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={{ error, refetch: syncWheel }} />
      )}
    </Screen>
  );
}
