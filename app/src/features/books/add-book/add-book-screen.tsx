import { ENTRY_STATES } from '@book-lovers/core/wheel/wheel-entry';
import FileUp from 'lucide-react-native/icons/file-up';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { MenuRow } from '../../../ui/controls/list-row';
import { Screen } from '../../../ui/layout/screen';
import { BookFinder } from './book-finder';
import { createEntryOptions } from './entry-options';
import { IdentifyBook } from './identify-book';
import { useReturnToWheel } from './use-return-to-wheel';

export function AddBookScreen({
  navigation,
  route,
}: ScreenProps<'AddBook'>): ReactNode {
  const [unknownIsbn, setUnknownIsbn] = useState<string | null>(null);
  // On the web, the parameter comes from the address bar.
  const target = ENTRY_STATES.find((state) => state === route.params?.target);
  const finderProps = {
    initialOptions: createEntryOptions(target ?? 'pile'),
    onAdded: useReturnToWheel(),
    onIdentifyIsbn: setUnknownIsbn,
  };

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
      {unknownIsbn === null ? (
        <BookFinder {...finderProps} shortcuts={shortcuts} />
      ) : (
        <IdentifyBook
          {...finderProps}
          isbn13={unknownIsbn}
          onClose={() => setUnknownIsbn(null)}
        />
      )}
    </Screen>
  );
}
