import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SPACING } from '../../../ui/theme';

const MAX_BAR_HEIGHT = 96;
/** Twelve columns leave no room for larger text. */
const MAX_LABEL_SCALE = 1.15;

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: {
    width: '72%',
    maxWidth: 44,
    borderRadius: 2,
    backgroundColor: colors.shelf,
  },
  emptyBar: { height: 2, backgroundColor: colors.border },
}));

export interface Bar {
  name: string;
  shortName: string;
  count: number;
}

export function BarChart({
  label,
  bars,
}: {
  label: string;
  bars: Bar[];
}): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(...bars.map(({ count }) => count));
  const description = bars
    .map(({ name, count }) => `${name} ${count}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${description}`}
      style={styles.chart}
    >
      {bars.map(({ name, shortName, count }) => (
        <View key={name} style={styles.column}>
          {count > 0 && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {count}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              count > 0
                ? { height: (count / maxCount) * MAX_BAR_HEIGHT }
                : styles.emptyBar,
            ]}
          />
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {shortName}
          </Text>
        </View>
      ))}
    </View>
  );
}
