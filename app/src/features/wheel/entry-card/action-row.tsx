import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconGlyph } from '../../../ui/controls/icon';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { SPACING } from '../../../ui/theme';

/** The narrowest action at the default text size. Larger text wraps the row. */
const MIN_ACTION_WIDTH = 48;

/** Labels break here, which keeps neighbours apart on a narrow card. */
const LAST_SPACE = / (?=(?:of )?\w+$)/;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.sm,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  label: { fontSize: 12, lineHeight: 14 },
});

export interface EntryAction {
  label: string;
  icon: IconGlyph;
  description?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionRowProps {
  actions: EntryAction[];
  color: string;
}

export function ActionRow({ actions, color }: ActionRowProps): ReactNode {
  const flexBasis = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {/* Index keys keep the focus on a toggle when its label changes. */}
      {actions.map(({ label, icon: Glyph, onPress }, index) => (
        <Touchable
          key={index}
          aria-label={label}
          onPress={onPress}
          style={[styles.action, { flexBasis }]}
        >
          <View aria-hidden>
            <Glyph size={20} color={color} strokeWidth={1.5} />
          </View>
          <Text align="center" style={[styles.label, { color }]}>
            {label.replace(LAST_SPACE, '\n')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
