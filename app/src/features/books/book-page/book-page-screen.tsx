import type { BookPage } from '@book-lovers/core/discovery/book-page';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import BookX from 'lucide-react-native/icons/book-x';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { LongText } from '../../../components/folded-text';
import { OfflineNotice } from '../../../components/offline-notice';
import { QueryFallback } from '../../../components/query-fallback';
import { useRefetchWhenSynced } from '../../../components/use-refetch-when-synced';
import { classifyApiError } from '../../../data/api/api-error';
import type { ScreenProps } from '../../../shell/routes';
import { useBookDescriptionLookup } from '../../../state/catalogue/use-book-lookups';
import { useTRPC } from '../../../state/connection/trpc';
import { useWheel } from '../../../state/wheel/use-wheel';
import { IconButton } from '../../../ui/controls/icon-button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { ReportSheet } from '../../people/safety/report-sheet';
import { BookActions, EntryStatus } from './book-actions';
import { BookHeading } from './book-heading';
import { OpinionList } from './opinion-list';
import { ReaderGroups } from './reader-groups';

function LoadedBookPage({ page }: { page: BookPage }): ReactNode {
  const { book, description, isMemberMade, rating } = page;
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const [isReporting, setIsReporting] = useState(false);
  useBookDescriptionLookup(book);

  function refreshPage(): Promise<unknown> {
    const input = { bookId: book.id };
    return Promise.all([
      queryClient.invalidateQueries(trpc.people.getBookPage.pathFilter()),
      queryClient.invalidateQueries(trpc.people.listReaders.queryFilter(input)),
      queryClient.invalidateQueries(trpc.people.listOpinions.pathFilter()),
    ]);
  }

  return (
    <Screen
      title=""
      isScrollable
      onRefresh={refreshPage}
      actions={
        isMemberMade && (
          <IconButton
            label="Report this title"
            icon={Flag}
            color="textMuted"
            onPress={() => setIsReporting(true)}
          />
        )
      }
    >
      <OfflineNotice detail="This page may be out of date." />
      <BookHeading book={book} rating={rating} />
      <BookActions book={book} />
      {description !== null && <LongText variant="prose" text={description} />}
      <ReaderGroups bookId={book.id} />
      <OpinionList book={book} />
      {isReporting && (
        <ReportSheet
          target={{ kind: 'title', bookId: book.id }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Screen>
  );
}

/** What the device knows of a book on the member's wheel. */
function CachedBookHeading({ bookKey }: { bookKey: string }): ReactNode {
  const { pile, reading, shelf, stopped } = useWheel();
  const entry = [...pile, ...reading, ...shelf, ...stopped].find(
    ({ book }) => book.id === bookKey || book.workKey === bookKey,
  );
  return (
    entry && (
      <>
        <BookHeading book={entry.book} />
        <EntryStatus entry={entry} />
      </>
    )
  );
}

export function BookPageScreen({ route }: ScreenProps<'BookPage'>): ReactNode {
  const { bookKey } = route.params;
  const query = useQuery(
    useTRPC().people.getBookPage.queryOptions({ bookKey }),
  );
  useRefetchWhenSynced(query.refetch);

  // Checked first, so that a book that became private also leaves the cache.
  if (query.error && classifyApiError(query.error) === 'rejected') {
    return (
      <Screen title="">
        <EmptyState icon={BookX} title="This book isn't available" />
      </Screen>
    );
  }
  if (query.data) {
    return <LoadedBookPage page={query.data} />;
  }
  return (
    <Screen title="" isScrollable>
      <CachedBookHeading bookKey={bookKey} />
      <QueryFallback query={query} />
    </Screen>
  );
}
