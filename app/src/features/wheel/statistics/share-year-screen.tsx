import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../../components/query-fallback';
import type { ScreenProps } from '../../../shell/routes';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { useSyncWheel, useWheel } from '../../../state/wheel/use-wheel';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { CardScreen } from '../share-card/card-screen';
import { summarizeReading } from './summarize-reading';
import { useFinishes } from './use-finishes';
import { createYearCard, formatSharedYear } from './year-card';

export function ShareYearScreen({
  route,
}: ScreenProps<'ShareYear'>): ReactNode {
  const { year } = route.params;
  const { displayName, inviteLink } = useCurrentMember();
  const { status, error } = useWheel();
  const syncWheel = useSyncWheel();
  const { finishes } = useFinishes();
  const summary = summarizeReading(
    finishes.filter(
      (finish) => finish.year === year && !finish.entry.isPrivate,
    ),
  );
  const sharedYear = { displayName, inviteLink, year, summary };
  const title = `Share my ${year}`;

  if (summary.finishCount > 0) {
    return (
      <CardScreen
        title={title}
        content={createYearCard(sharedYear)}
        text={formatSharedYear(sharedYear)}
        fileName={`my-${year}.png`}
        hint="The card carries your invite link, and leaves out private books."
      />
    );
  }
  return (
    <Screen title={title} isScrollable>
      {status === 'ready' ? (
        <EmptyState
          icon={Lock}
          title="Nothing to put on the card"
          message={`It shows the books you finished in ${year}, except private ones.`}
        />
      ) : (
        <QueryFallback query={{ error, refetch: syncWheel }} />
      )}
    </Screen>
  );
}
