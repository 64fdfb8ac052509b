import type { ListedMember } from '@book-lovers/core/activity/following';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FollowToggle } from '../../../components/follow-button';
import { MemberRow } from '../../../components/member-row';
import { Text } from '../../../ui/controls/text';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { StepHeading } from '../../../ui/layout/step-heading';
import { SPACING } from '../../../ui/theme';
import { EmptyRings } from './empty-rings';

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  rowButton: { flex: 1 },
});

function InviterRow({ inviter }: { inviter: ListedMember }): ReactNode {
  const navigation = useNavigation();
  return (
    <MemberRow
      member={inviter}
      label={`${inviter.displayName} invited you`}
      action={inviter.canFollow && <FollowToggle member={inviter} />}
      onPress={() =>
        navigation.navigate('MemberWheel', { memberId: inviter.id })
      }
    >
      <Text variant="name" numberOfLines={2}>
        {inviter.displayName}
      </Text>
      <Text variant="caption" color="textMuted">
        invited you
      </Text>
    </MemberRow>
  );
}

interface WelcomeStepProps {
  inviter: ListedMember | undefined;
  onPickBooks: () => void;
  onAddBook: () => void;
  onImport: () => void;
  onSkip: () => void;
}

export function WelcomeStep({
  inviter,
  onPickBooks,
  onAddBook,
  onImport,
  onSkip,
}: WelcomeStepProps): ReactNode {
  const footer = (
    <>
      <Button label="Tap the ones you've read" onPress={onPickBooks} />
      <View style={styles.buttonRow}>
        <Button
          label="Add a book"
          variant="secondary"
          onPress={onAddBook}
          style={styles.rowButton}
        />
        <Button
          label="Import"
          variant="secondary"
          onPress={onImport}
          style={styles.rowButton}
        />
      </View>
      <Button label="Skip" variant="plain" isCompact onPress={onSkip} />
    </>
  );

  return (
    <Screen isScrollable footer={footer}>
      {inviter && <InviterRow inviter={inviter} />}
      <View style={styles.content}>
        <StepHeading
          align="center"
          title="Start your wheel"
          message="A few books are enough to meet the people who read what you read."
        />
        <EmptyRings />
      </View>
    </Screen>
  );
}
