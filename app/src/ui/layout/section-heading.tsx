import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../controls/text';
import { SPACING, type ColorName } from '../theme';

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});

interface SectionHeadingProps {
  title: string;
  color?: ColorName;
}

export function SectionHeading({
  title,
  color = 'textMuted',
}: SectionHeadingProps): ReactNode {
  return (
    <Text
      role="heading"
      variant="overline"
      color={color}
      style={styles.heading}
    >
      {title}
    </Text>
  );
}
