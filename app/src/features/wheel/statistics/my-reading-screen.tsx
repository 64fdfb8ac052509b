import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../../components/query-fallback';
import type { ScreenProps } from '../../../shell/routes';
import { useSyncWheel, useWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { PaceSection } from './pace-section';
import { PeriodPicker, type Period } from './period-picker';
import { PeriodSummary } from './period-summary';
import { listYears } from './summarize-reading';
import { useFinishes } from './use-finishes';

const TITLE = 'My reading';

export function MyReadingScreen({
  navigation,
}: ScreenProps<'MyReading'>): ReactNode {
  const { status, error } = useWheel();
  const syncWheel = useSyncWheel();
  const { entries, finishes } = useFinishes();
  const [chosenPeriod, setChosenPeriod] = useState<Period | null>(null);
  const years = listYears(finishes);
  const period = chosenPeriod ?? years[0] ?? 'allTime';

  if (status !== 'ready') {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={{ error, refetch: syncWheel }} />
      </Screen>
    );
  }
  if (finishes.length === 0) {
    return (
      <Screen title={TITLE} isScrollable>
        <EmptyState
          icon={ChartColumn}
          title="Your years in books"
          message="Finish a book or bring in your history, and each year's reading will be here."
        >
          <Button
            label="Import my books"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </Screen>
    );
  }
  const shareButton = period !== 'allTime' && (
    <Button
      label={`Share my ${period}`}
      icon={Share}
      onPress={() => navigation.navigate('ShareYear', { year: period })}
    />
  );
  return (
    <Screen
      title={TITLE}
      isScrollable
      onRefresh={syncWheel}
      footer={shareButton}
    >
      {years.length > 0 && (
        <PeriodPicker
          years={years}
          period={period}
          onChange={setChosenPeriod}
        />
      )}
      <PeriodSummary period={period} allFinishes={finishes} />
      <PaceSection entries={entries} />
    </Screen>
  );
}
