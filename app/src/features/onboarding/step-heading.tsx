import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});

interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps): ReactNode {
  // The steps share one route, so a screen reader sees no change of screen.
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}
