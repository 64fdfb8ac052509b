import { fiveSlotSchema } from '@book-lovers/core/wheel/entry-schemas';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import FileUp from 'lucide-react-native/icons/file-up';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { Screen } from '../../../ui/layout/screen';
import { BookFinder } from './book-finder';
import { ADD_TARGETS, createEntryOptions } from './entry-options';
import { IdentifyBook } from './identify-book';
import type { IsbnQuestion } from './isbn-match-sheet';
import type { AddFlowProps } from './use-add-form';
import { useReturnToFive, useReturnToWheel } from './use-finish-adding';

export function AddBookScreen({
  navigation,
  route,
}: ScreenProps<'AddBook'>): ReactNode {
  const returnToWheel = useReturnToWheel();
  const returnToFive = useReturnToFive();
  const [question, setQuestion] = useState<IsbnQuestion | null>(null);
  // On the web, the parameters come from the address bar.
  const target = ADD_TARGETS.find((state) => state === route.params?.target);
  const fiveSlot = fiveSlotSchema.safeParse(
    Number(route.params?.fiveSlot),
  ).data;
  const flowProps: AddFlowProps = {
    initialOptions: createEntryOptions(target ?? (fiveSlot ? 'shelf' : 'pile')),
    onAdded: fiveSlot
      ? (_book, _options, entryId) => returnToFive(entryId, fiveSlot)
      : returnToWheel,
  };

  const renderFiveButton = (entry: WheelEntry): ReactNode =>
    fiveSlot !== undefined &&
    entry.fiveSlot === null && (
      <Button
        label="Add to my five"
        variant="secondary"
        onPress={() => returnToFive(entry.id, fiveSlot)}
      />
    );

  const shortcuts = (
    <>
      <MenuRow
        label="Scan"
        description="One barcode, or a whole bookcase"
        icon={ScanBarcode}
        onPress={() => navigation.navigate('ScanBook')}
      />
      <MenuRow
        label="Import"
        description="From Goodreads, StoryGraph and others"
        icon={FileUp}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );

  return (
    <Screen title="Add book">
      {question === null ? (
        <BookFinder
          {...flowProps}
          // These lead to other screens, and would end with the slot still empty.
          shortcuts={fiveSlot === undefined && shortcuts}
          showsSuggestions={fiveSlot === undefined}
          renderOwnedAction={renderFiveButton}
          onAskIsbn={setQuestion}
        />
      ) : (
        <IdentifyBook
          {...flowProps}
          question={question}
          onAskIsbn={setQuestion}
          onClose={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}
