import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../controls/text';
import { SPACING } from '../theme';
import { useAnnouncement } from '../use-announcement';

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  centered: { paddingVertical: SPACING.lg },
});

interface StepHeadingProps {
  title: string;
  message: string;
  align?: 'center';
}

export function StepHeading({
  title,
  message,
  align,
}: StepHeadingProps): ReactNode {
  // Steps share one route, so a screen reader sees no change of screen.
  useAnnouncement(title);
  return (
    <View style={[styles.heading, align && styles.centered]}>
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      <Text color="textMuted" align={align}>
        {message}
      </Text>
    </View>
  );
}
