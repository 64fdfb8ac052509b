import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useFocusEffect,
  useNavigation,
  type ParamListBase,
} from '@react-navigation/native';
import { daysInYear } from 'date-fns/constants';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { ProgressSheet } from '../../../components/progress-sheet';
import { OfflineNotice } from '../../../components/offline-notice';
import { QueryFallback } from '../../../components/query-fallback';
import { EntryCard } from '../entry-card/entry-card';
import { RefusedChanges } from '../entry-card/refused-changes';
import {
  useLastMovedEntry,
  useMergeNotices,
  useSyncWheel,
  useWheel,
  type Wheel,
} from '../../../state/wheel/use-wheel';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { PileHelpSheet } from '../pile-review/pile-help-sheet';
import { useViewMode, ViewModeButtons } from '../view/view-mode';
import { countEntries } from '../view/wheel-contents';
import type { EntrySelection, OwnerActions } from '../view/wheel-types';
import { WheelView } from '../view/wheel-view';
import { WheelMenu } from './wheel-menu';

const TITLE = 'My wheel';
const ADD_BUTTON_SIZE = 54;
const MIN_LONG_PILE_INDEX = 10;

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

type OpenOverlay =
  | { name: 'card'; selection: EntrySelection }
  | { name: 'progress'; entryId: string }
  | { name: 'menu' | 'pileHelp' };

/** True if the turn of the pile book at `pileIndex` is more than a year away. */
function isLongWait(wheel: Wheel, pileIndex: number): boolean {
  return (
    pileIndex >= MIN_LONG_PILE_INDEX &&
    (pileIndex + wheel.reading.length) * wheel.daysPerBook > daysInYear
  );
}

interface WheelOverlayProps {
  overlay: OpenOverlay;
  onChange: (overlay: OpenOverlay | null) => void;
}

function WheelOverlay({ overlay, onChange }: WheelOverlayProps): ReactNode {
  const wheel = useWheel();
  const closeOverlay = (): void => onChange(null);
  const getPileHelp = (pileIndex: number): (() => void) | undefined =>
    isLongWait(wheel, pileIndex)
      ? () => onChange({ name: 'pileHelp' })
      : undefined;

  switch (overlay.name) {
    case 'card': {
      const { selection } = overlay;
      const pileIndex = wheel.pile.findIndex(
        ({ id }) => id === selection.entryId,
      );
      return (
        <EntryCard
          {...selection}
          onHelpWithPile={getPileHelp(pileIndex)}
          onClose={closeOverlay}
        />
      );
    }
    case 'progress': {
      const entry = wheel.reading.find(({ id }) => id === overlay.entryId);
      return entry && <ProgressSheet entry={entry} onClose={closeOverlay} />;
    }
    case 'menu':
      return (
        <WheelMenu
          onHelpWithPile={getPileHelp(wheel.pile.length - 1)}
          onClose={closeOverlay}
        />
      );
    case 'pileHelp':
      return <PileHelpSheet onClose={closeOverlay} />;
  }
}

/** Shows one notice at a time, which leaves room for the wheel. */
function MergeNotice(): ReactNode {
  const [notice] = useMergeNotices();
  const submitChange = useSubmitChange();
  return (
    notice && (
      <Notice
        message={notice.message}
        action={
          <Button
            label="Got it"
            variant="plain"
            isCompact
            onPress={() =>
              void submitChange({
                type: 'dismissMergeNotice',
                entryId: notice.entryId,
              })
            }
          />
        }
      />
    )
  );
}

/** Syncs when the screen gains the focus, and when its tab is pressed again. */
function useSyncOnVisit(): void {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const syncWheel = useSyncWheel();
  useFocusEffect(
    useCallback(() => {
      void syncWheel();
      return navigation.addListener('tabPress', () => void syncWheel());
    }, [navigation, syncWheel]),
  );
}

export function MyWheelScreen(): ReactNode {
  const navigation = useNavigation();
  const wheel = useWheel();
  const syncWheel = useSyncWheel();
  const submitChange = useSubmitChange();
  const lastMovedEntry = useLastMovedEntry();
  const [mode, setMode] = useViewMode();
  const [overlay, setOverlay] = useState<OpenOverlay | null>(null);
  useSyncOnVisit();

  const ownerActions: OwnerActions = {
    onAddBook: (target) => navigation.navigate('AddBook', { target }),
    onEditFive: () => navigation.navigate('Five'),
    onStartReading: (entryId) =>
      void submitChange(
        { type: 'startReading', entryId },
        { confirmation: 'Started your next book' },
      ),
    onEditProgress: (entryId) => setOverlay({ name: 'progress', entryId }),
  };

  if (wheel.status !== 'ready') {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={{ error: wheel.error, refetch: syncWheel }} />
      </Screen>
    );
  }

  const isEmpty = countEntries(wheel) + wheel.stopped.length === 0;
  return (
    <Screen
      title={TITLE}
      shouldAvoidKeyboard={false}
      actions={
        <>
          {mode !== 'wheel' && (
            <IconButton
              label="List menu"
              icon={Ellipsis}
              onPress={() => setOverlay({ name: 'menu' })}
            />
          )}
          <ViewModeButtons mode={mode} onChange={setMode} />
        </>
      }
    >
      <View style={styles.notices}>
        <OfflineNotice detail="Changes sync later." />
        <RefusedChanges />
        <MergeNotice />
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
        onSelectEntry={(selection) => setOverlay({ name: 'card', selection })}
        onRefresh={syncWheel}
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
      {overlay && <WheelOverlay overlay={overlay} onChange={setOverlay} />}
    </Screen>
  );
}
