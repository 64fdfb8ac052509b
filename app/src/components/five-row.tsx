import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWheel } from '../state/wheel/use-wheel';
import { Touchable } from '../ui/controls/touchable';
import { useContentWidth } from '../ui/layout/use-content-width';
import { SCREEN_MARGIN, SPACING } from '../ui/theme';
import { FiveFrame } from './five-frame';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});

/** The member's own five, as one button that opens its editor. */
export function FiveRow(): ReactNode {
  const navigation = useNavigation();
  const { five } = useWheel();
  const rowWidth = useContentWidth() - 2 * SCREEN_MARGIN + SPACING.sm;
  const width = Math.floor(rowWidth / five.length) - SPACING.sm;
  const titles = five.flatMap((entry) => entry?.book.title ?? []);

  return (
    <Touchable
      aria-label="My five"
      accessibilityHint={titles.join(', ')}
      onPress={() => navigation.navigate('Five')}
      style={styles.row}
    >
      {five.map((entry, index) => (
        <FiveFrame key={index} book={entry?.book} width={width} />
      ))}
    </Touchable>
  );
}
