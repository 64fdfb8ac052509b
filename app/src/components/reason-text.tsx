import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/controls/text';

const styles = StyleSheet.create({ reason: { fontSize: 14, lineHeight: 20 } });

export interface Reason {
  text: string;
  /** A book's title, which completes `text`. */
  title?: string;
}

/** Why a member or a book is listed. */
export function ReasonText({ text, title }: Reason): ReactNode {
  return (
    <Text
      variant="prose"
      color="textMuted"
      numberOfLines={5}
      style={styles.reason}
    >
      {text}{' '}
      <Text variant="quote" style={styles.reason}>
        {title}
      </Text>
    </Text>
  );
}
