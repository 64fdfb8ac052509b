import { FIVE_SLOT_COUNT } from '@book-lovers/core/limits';
import { formatCount } from '@book-lovers/core/text/format-count';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../../components/query-fallback';
import type { ScreenProps } from '../../../shell/routes';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useSyncWheel, useWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { StepHeading } from '../../../ui/layout/step-heading';
import { useShowToast } from '../../../ui/overlays/toast';
import { BookGrid } from './book-grid';
import { listFiveCandidates } from './five-candidates';
import { FramedCovers } from './framed-covers';

function FiveOffer({ navigation }: ScreenProps<'ChooseFive'>): ReactNode {
  const { five, reading, shelf } = useWheel();
  const submitChange = useSubmitChange();
  const showToast = useShowToast();
  const fiveEntries = five.filter((entry) => entry !== null);
  const freeSlotCount = FIVE_SLOT_COUNT - fiveEntries.length;
  // Computed once, so that a sync does not reorder the grid.
  const [candidates] = useState(() =>
    freeSlotCount > 0 ? listFiveCandidates([...shelf, ...reading]) : [],
  );
  const [selectedEntries, setSelectedEntries] = useState(
    candidates.slice(0, freeSlotCount),
  );
  const newEntries = selectedEntries.filter(
    ({ id }) => !fiveEntries.some((entry) => entry.id === id),
  );
  const openWheel = (): void => navigation.popTo('Tabs', { screen: 'MyWheel' });

  function toggleEntry(entry: WheelEntry): void {
    if (selectedEntries.includes(entry)) {
      setSelectedEntries(selectedEntries.filter((other) => other !== entry));
    } else if (newEntries.length < freeSlotCount) {
      setSelectedEntries([...selectedEntries, entry]);
    } else {
      showToast({ message: 'That would be six. Untick a book first.' });
    }
  }

  async function saveFive(): Promise<void> {
    for (const { id: entryId } of newEntries) {
      if (!(await submitChange({ type: 'addToFive', entryId }))) {
        return;
      }
    }
    openWheel();
  }

  const mutation = useMutation({ mutationFn: saveFive });
  const hasOffer = candidates.length > 0;
  const footer = (
    <>
      {selectedEntries.length > 0 ? (
        <Button
          label={
            selectedEntries.length === FIVE_SLOT_COUNT
              ? 'Make these my five'
              : `Add ${formatCount(selectedEntries.length, 'book')} to my five`
          }
          isBusy={mutation.isPending}
          onPress={mutation.mutate}
        />
      ) : (
        <Button
          label="Pick my five"
          onPress={() => navigation.replace('Five')}
        />
      )}
      <Button label="Later" variant="plain" isCompact onPress={openWheel} />
    </>
  );
  const header = (
    <>
      <FramedCovers
        books={[...fiveEntries, ...newEntries].map(({ book }) => book)}
      />
      <StepHeading
        align="center"
        title="Now, your five"
        message={`Five books that say something about you, framed in gold on your wheel.${hasOffer ? ' Here is our guess. Tap a cover to change it.' : ''}`}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <BookGrid
        columnCount={4}
        header={header}
        items={candidates.map((entry) => ({
          key: entry.id,
          book: entry.book,
          isSelected: selectedEntries.includes(entry),
          onPress: () => toggleEntry(entry),
        }))}
      />
    </Screen>
  );
}

/** Offers a five from the member's best-rated books. */
export function ChooseFiveScreen(props: ScreenProps<'ChooseFive'>): ReactNode {
  const { status, error } = useWheel();
  const syncWheel = useSyncWheel();
  return status === 'ready' ? (
    <FiveOffer {...props} />
  ) : (
    <Screen title="">
      <QueryFallback query={{ error, refetch: syncWheel }} />
    </Screen>
  );
}
