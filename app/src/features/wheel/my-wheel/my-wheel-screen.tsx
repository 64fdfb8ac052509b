import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { Screen } from '../../../ui/layout/screen';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { useShowToast } from '../../../ui/overlays/toast';
import { OfflineNotice } from '../../../components/offline-notice';
import { QueryFallback } from '../../../components/query-fallback';
import { EntryCard } from '../entry-card/entry-card';
import { RefusedChanges } from '../entry-card/refused-changes';
import { useLastMovedEntry, useWheel } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { useViewMode, ViewModeButtons } from '../view/view-mode';
import { countEntries } from '../view/wheel-contents';
import type { EntrySelection, OwnerActions } from '../view/wheel-types';
import { WheelView } from '../view/wheel-view';

const TITLE = 'My wheel';
const ADD_BUTTON_SIZE = 54;

const styles = StyleSheet.create({
  notices: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  accessory: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
  },
});

function useOwnerActions(): OwnerActions {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { startReading } = useWheelActions();
  return {
    onAddBook: (target) => navigation.navigate('AddBook', { target }),
    onEditFive: () => navigation.navigate('Five'),
    onStartReading: (entryId) =>
      void startReading(entryId).then((refusal) => {
        if (refusal) {
          showToast({ message: refusal });
        }
      }),
  };
}

export function MyWheelScreen(): ReactNode {
  const navigation = useNavigation();
  const wheel = useWheel();
  const { syncNow } = useWheelActions();
  const lastMovedEntry = useLastMovedEntry();
  const ownerActions = useOwnerActions();
  const [mode, setMode] = useViewMode();
  const [selection, setSelection] = useState<EntrySelection | null>(null);

  if (wheel.status !== 'ready') {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={{ error: wheel.error, refetch: syncNow }} />
      </Screen>
    );
  }

  const isEmpty = countEntries(wheel) === 0;
  return (
    <Screen
      title={TITLE}
      shouldAvoidKeyboard={false}
      actions={<ViewModeButtons mode={mode} onChange={setMode} />}
    >
      <View style={styles.notices}>
        <OfflineNotice detail="Changes sync later." />
        <RefusedChanges />
      </View>
      <WheelView
        mode={mode}
        contents={wheel}
        emptyMessage={
          isEmpty
            ? 'Your wheel is empty — add a book.'
            : 'What will you read next?'
        }
        revealedEntry={lastMovedEntry}
        ownerActions={ownerActions}
        onSelectEntry={setSelection}
        accessory={
          <View style={styles.accessory}>
            {isEmpty && (
              <Button
                label="Import your books"
                variant="secondary"
                onPress={() => navigation.navigate('Import')}
              />
            )}
            <IconButton
              label="Add a book"
              icon={Plus}
              size={ADD_BUTTON_SIZE}
              isFilled
              onPress={() => navigation.navigate('AddBook')}
            />
          </View>
        }
      />
      {selection && (
        <EntryCard {...selection} onClose={() => setSelection(null)} />
      )}
    </Screen>
  );
}
