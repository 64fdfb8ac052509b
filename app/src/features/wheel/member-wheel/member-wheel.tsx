import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MessageAccess } from '../../../components/use-message-access';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Screen } from '../../../ui/layout/screen';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { CommonBooks } from '../../people/matches/common-books';
import { MemberMenu } from '../../people/safety/member-menu';
import { useViewMode, ViewModeButtons } from '../view/view-mode';
import { MemberBio } from './member-bio';
import { MemberBooks } from './member-books';
import { MemberFooter } from './member-footer';
import type { BookFilter, WheelPreview } from './use-member-contents';

const SECTION_OPTIONS = [
  { value: 'common', label: 'In common' },
  { value: 'wheel', label: 'Their wheel' },
] as const;

const FILTER_OPTIONS = [
  { value: 'shared', label: 'Shared' },
  { value: 'all', label: 'All' },
] as const;

const styles = StyleSheet.create({
  top: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  common: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});

interface MemberWheelProps {
  preview: WheelPreview;
  messageAccess: MessageAccess;
}

/** Opens on what the two members have in common, or on the wheel if that is nothing. */
export function MemberWheel({
  preview,
  messageAccess,
}: MemberWheelProps): ReactNode {
  const { member, hasCommonBooks } = preview;
  const navigation = useNavigation();
  const [mode, setMode] = useViewMode();
  const [filter, setFilter] = useState<BookFilter>('all');
  const [section, setSection] = useState<'common' | 'wheel'>(
    hasCommonBooks ? 'common' : 'wheel',
  );
  const isWheelShown = section === 'wheel' || !hasCommonBooks;

  return (
    <Screen
      title={member.displayName}
      shouldAvoidKeyboard={false}
      actions={
        <>
          {isWheelShown && <ViewModeButtons mode={mode} onChange={setMode} />}
          <MemberMenu member={member} onBlocked={() => navigation.goBack()} />
        </>
      }
    >
      <View style={styles.top}>
        {hasCommonBooks ? (
          <SegmentedControl
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSection}
          />
        ) : (
          <MemberBio preview={preview} />
        )}
      </View>
      {isWheelShown ? (
        <MemberBooks preview={preview} mode={mode} filter={filter} />
      ) : (
        <ScrollView contentContainerStyle={styles.common}>
          <MemberBio preview={preview} />
          <CommonBooks
            memberId={member.id}
            canMessage={messageAccess.canMessage}
          />
        </ScrollView>
      )}
      <MemberFooter memberId={member.id} messageAccess={messageAccess}>
        {isWheelShown && (
          <SegmentedControl
            label="Books to show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        )}
      </MemberFooter>
    </Screen>
  );
}
