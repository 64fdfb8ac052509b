import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { OfflineNotice } from '../../../components/offline-notice';
import { MemberMenu } from '../../people/safety/member-menu';
import { useViewMode, ViewModeButtons } from '../view/view-mode';
import { countEntries, type WheelContents } from '../view/wheel-contents';
import type { EntrySelection } from '../view/wheel-types';
import { WheelView } from '../view/wheel-view';
import {
  buildMemberContents,
  type BookFilter,
  type MemberWheelData,
} from './member-contents';
import { MemberEntryCard } from './member-entry-card';
import { MemberSummaryRow } from './member-summary-row';
import type { MessageAccess } from './use-message-access';

const FILTER_OPTIONS = [
  { value: 'shared', label: 'Shared' },
  { value: 'all', label: 'All' },
] as const;

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  messageButton: { flexGrow: 1 },
});

function getEmptyMessage(contents: WheelContents, filter: BookFilter): string {
  if (countEntries(contents) > 0) {
    return 'Reading now';
  }
  return filter === 'shared'
    ? "You don't share a book yet."
    : 'This wheel is still empty.';
}

interface MemberWheelProps {
  data: MemberWheelData;
  messageAccess: MessageAccess;
}

export function MemberWheel({
  data,
  messageAccess,
}: MemberWheelProps): ReactNode {
  const { member } = data;
  const { canMessage, refusal } = messageAccess;
  const navigation = useNavigation();
  const [mode, setMode] = useViewMode();
  const [filter, setFilter] = useState<BookFilter>('all');
  const [selection, setSelection] = useState<EntrySelection | null>(null);
  const contents = useMemo(
    () => buildMemberContents(data, filter),
    [data, filter],
  );
  const selectedEntry =
    selection && data.entries.find(({ id }) => id === selection.entryId);

  function openThread(draft?: string): void {
    navigation.navigate('Conversation', {
      memberId: member.id,
      ...(draft && { draft }),
    });
  }

  return (
    <Screen
      title={member.displayName}
      shouldAvoidKeyboard={false}
      actions={
        <>
          <ViewModeButtons mode={mode} onChange={setMode} />
          <MemberMenu member={member} onBlocked={() => navigation.goBack()} />
        </>
      }
    >
      <MemberSummaryRow
        data={data}
        onSuggest={canMessage ? openThread : undefined}
      />
      <WheelView
        mode={mode}
        contents={contents}
        emptyMessage={getEmptyMessage(contents, filter)}
        onSelectEntry={setSelection}
      />
      <View style={styles.footer}>
        <OfflineNotice />
        <View style={styles.actions}>
          <SegmentedControl
            label="Books to show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
          <Button
            label="Message"
            icon={MessageCircle}
            isCompact
            isDisabled={!canMessage}
            onPress={openThread}
            style={styles.messageButton}
          />
        </View>
        {refusal !== null && (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {refusal}
          </Text>
        )}
      </View>
      {selectedEntry && (
        <MemberEntryCard
          entry={selectedEntry}
          ownerName={member.displayName}
          originRect={selection.originRect}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
