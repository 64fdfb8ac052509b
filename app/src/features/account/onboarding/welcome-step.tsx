import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

interface WelcomeStepProps {
  onPickBooks: () => void;
  onAddBook: () => void;
  onImport: () => void;
  onSkip: () => void;
}

export function WelcomeStep({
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
