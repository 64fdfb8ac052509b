import BookDashed from 'lucide-react-native/icons/book-dashed';
import Globe from 'lucide-react-native/icons/globe';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { LoadingState } from '../../../ui/layout/loading-state';
import { Notice } from '../../../ui/layout/notice';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import type { BookSearch } from './use-book-search';

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingTop: SPACING.xl },
});

interface SearchFooterProps {
  search: BookSearch;
  onEnterManually: () => void;
  /** Given when the query is an unknown ISBN. Starts a search for its book by title. */
  onIdentifyIsbn?: () => void;
}

function describeEmptyResult(
  isIsbn: boolean,
  hasFailed: boolean,
): { title: string; message: string } {
  if (!isIsbn) {
    return {
      title: 'Not found',
      message: 'Try other words, or add it yourself.',
    };
  }
  return hasFailed
    ? {
        title: "We couldn't look it up",
        message: 'Try again, or tell us which book it is.',
      }
    : {
        title: 'Not found',
        message: "We don't know this ISBN yet. Which book is it?",
      };
}

/** The next steps after the search results. */
export function SearchFooter({
  search,
  onEnterManually,
  onIdentifyIsbn,
}: SearchFooterProps): ReactNode {
  if (search.isSearching) {
    return <LoadingState />;
  }

  const isEmpty = search.books.length === 0;
  const actions = (
    <>
      {onIdentifyIsbn && (
        <Button label="Find it by title" onPress={onIdentifyIsbn} />
      )}
      {search.canSearchExternally && (
        <Button
          label="Search more catalogues"
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={Globe}
          onPress={search.searchExternally}
        />
      )}
      <Button
        label="Enter it by hand"
        variant="secondary"
        icon={PenLine}
        onPress={onEnterManually}
      />
    </>
  );

  return (
    <View style={styles.footer}>
      {search.hasMore && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={search.showMore}
        />
      )}
      {search.hasFailed && (
        <Notice
          tone="error"
          message="One of the catalogues didn't answer."
          action={
            <Button
              label="Try again"
              variant="plain"
              isCompact
              onPress={search.retrySearch}
            />
          }
        />
      )}
      {isEmpty ? (
        <EmptyState
          icon={BookDashed}
          {...describeEmptyResult(
            onIdentifyIsbn !== undefined,
            search.hasFailed,
          )}
        >
          {actions}
        </EmptyState>
      ) : (
        <>
          <Text color="textMuted" align="center">
            Not the one you're after?
          </Text>
          {actions}
        </>
      )}
    </View>
  );
}
