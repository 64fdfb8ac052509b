import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { SCREEN_MARGIN } from '../../../ui/theme';

export type Period = number | 'allTime';

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN },
});

interface PeriodPickerProps {
  years: number[];
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({
  years,
  period,
  onChange,
}: PeriodPickerProps): ReactNode {
  const options = [
    { value: 'allTime' as const, label: 'All time' },
    ...years.map((year) => ({ value: year, label: String(year) })),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl<Period>
        label="Year"
        options={options}
        value={period}
        onChange={onChange}
      />
    </ScrollView>
  );
}
