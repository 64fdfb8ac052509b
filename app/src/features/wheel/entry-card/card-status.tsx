import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/controls/text';
import type { ColorName } from '../../../ui/theme';

const styles = StyleSheet.create({ status: { gap: 2 } });

interface CardStatusProps {
  label: string;
  color: ColorName;
  lines: string[];
  /** Small print beneath `lines`. */
  details?: string[];
}

/** The heading of the plate on the back of a book. */
export function CardStatus({
  label,
  color,
  lines,
  details = [],
}: CardStatusProps): ReactNode {
  return (
    <View style={styles.status}>
      <Text variant="overline" color={color} align="center">
        {label}
      </Text>
      {lines.map((line) => (
        <Text key={line} variant="prose" align="center">
          {line}
        </Text>
      ))}
      {details.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {details.join(' · ')}
        </Text>
      )}
    </View>
  );
}
