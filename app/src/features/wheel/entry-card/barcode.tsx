import { toIsbn13 } from '@book-lovers/core/books/isbn';
import JsBarcode from 'jsbarcode';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LIGHT_COLORS } from '../../../ui/theme';

const MODULE_COUNT = 95;
const BAR_HEIGHT = 24;

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingTop: 5,
    paddingBottom: 2,
    borderRadius: 2,
    backgroundColor: LIGHT_COLORS.surface,
  },
  digits: { fontSize: 8, letterSpacing: 2, color: LIGHT_COLORS.text },
});

function buildBarsPath(isbn13: string): string {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, isbn13, { format: 'EAN13', flat: true });
  const modules = output.encodings.map(({ data }) => data).join('');
  return Array.from(
    modules.matchAll(/1+/g),
    (bar) => `M${bar.index} 0h${bar[0].length}v${BAR_HEIGHT}H${bar.index}z`,
  ).join('');
}

/** Renders nothing if `isbn13` has a wrong check digit. */
export function Barcode({ isbn13 }: { isbn13: string }): ReactNode {
  return (
    toIsbn13(isbn13) !== null && (
      <View
        accessible
        role="img"
        aria-label={`ISBN ${isbn13}`}
        style={styles.label}
      >
        <Svg width={MODULE_COUNT} height={BAR_HEIGHT}>
          <Path d={buildBarsPath(isbn13)} fill={LIGHT_COLORS.text} />
        </Svg>
        <Text allowFontScaling={false} style={styles.digits}>
          {isbn13}
        </Text>
      </View>
    )
  );
}
