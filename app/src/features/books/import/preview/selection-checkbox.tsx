import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../../../ui/controls/check-mark';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/touchable';

const styles = StyleSheet.create({
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1 },
});

interface SelectionCheckboxProps {
  label: string;
  isChecked: boolean | 'mixed';
  onChange: (isChecked: boolean) => void;
  children: ReactNode;
}

export function SelectionCheckbox({
  label,
  isChecked,
  onChange,
  children,
}: SelectionCheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(isChecked !== true)}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} />
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}
