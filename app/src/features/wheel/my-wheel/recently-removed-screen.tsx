import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import { createRestoreInput } from '@book-lovers/core/wheel/undo';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import {
  useRemovedEntries,
  useSyncWheel,
} from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { useRefreshControl } from '../../../ui/layout/use-refresh-control';
import { ToastOutlet } from '../../../ui/overlays/toast';
import { LIST_WINDOW_SIZE, SCREEN_MARGIN, SPACING } from '../../../ui/theme';

const EXPLANATION =
  'A book you remove waits here for 30 days, with its dates, stars, note and review. Only you see it.';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xl,
  },
  explanation: { paddingVertical: SPACING.sm },
});

export function RecentlyRemovedScreen(): ReactNode {
  const removedEntries = useRemovedEntries();
  const submitChange = useSubmitChange();
  const refreshControl = useRefreshControl(useSyncWheel());

  return (
    <Screen title="Recently removed">
      <FlatList
        data={removedEntries}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item: { entry, removedAt } }) => (
          <BookRow
            book={entry.book}
            trailing={
              <Button
                label="Put back"
                accessibilityLabel={`Put back ${entry.book.title}`}
                variant="plain"
                isCompact
                onPress={() =>
                  void submitChange(createRestoreInput(entry), {
                    confirmation: `${shortenTitle(entry.book.title)} is back`,
                  })
                }
              />
            }
          >
            <Text variant="caption" color="textMuted">
              Removed {formatPartialDate(toLocalDate(new Date(removedAt)))}
            </Text>
          </BookRow>
        )}
        windowSize={LIST_WINDOW_SIZE}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          removedEntries.length > 0 ? (
            <Text color="textMuted" style={styles.explanation}>
              {EXPLANATION}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={ArchiveRestore}
            title="Nothing removed lately"
            message={EXPLANATION}
          />
        }
      />
      <ToastOutlet />
    </Screen>
  );
}
