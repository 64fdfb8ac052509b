import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../../../ui/controls/chip';
import { Text } from '../../../../ui/controls/text';
import { Touchable } from '../../../../ui/controls/touchable';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../../../ui/theme';
import { FILTER_NAMES, type ListOptions } from './list-options';
import { SORT_OPTIONS } from './list-options-sheet';

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  sections: { flexGrow: 1, paddingHorizontal: SPACING.md },
  section: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.text },
}));

interface SectionBarProps {
  titles: string[];
  /** Null selects every section. */
  selectedTitle: string | null;
  onSelect: (title: string | null) => void;
}

export function SectionBar({
  titles,
  selectedTitle,
  onSelect,
}: SectionBarProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Section"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.sections}
    >
      {[null, ...titles].map((title) => (
        <Touchable
          key={title}
          role="radio"
          aria-label={title ?? 'All sections'}
          aria-checked={title === selectedTitle}
          onPress={() => onSelect(title)}
          style={[styles.section, title === selectedTitle && styles.selected]}
        >
          <Text
            variant="label"
            align="center"
            color={title === selectedTitle ? 'text' : 'textMuted'}
          >
            {title ?? 'All'}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface ActiveOptionsProps {
  options: ListOptions;
  onChange: (options: ListOptions) => void;
}

/** The order and the filters in force. A tap clears one. */
export function ActiveOptions({
  options: { sortOrder, filters },
  onChange,
}: ActiveOptionsProps): ReactNode {
  const sortLabel = SORT_OPTIONS.find(
    ({ value }) => value === sortOrder && value !== 'wheel',
  )?.label;
  const chips: { label?: string; clearedOptions: ListOptions }[] = [
    { label: sortLabel, clearedOptions: { sortOrder: 'wheel', filters } },
    ...FILTER_NAMES.map((name) => ({
      label: filters[name],
      clearedOptions: { sortOrder, filters: { ...filters, [name]: undefined } },
    })),
  ];
  return (
    <ChipGroup aria-label="Order and filters">
      {chips.map(
        ({ label, clearedOptions }, index) =>
          label !== undefined && (
            <Chip
              key={index}
              label={label}
              aria-label={`Clear ${label}`}
              icon={X}
              isSelected
              onPress={() => onChange(clearedOptions)}
            />
          ),
      )}
    </ChipGroup>
  );
}
