import {
  getPrecision,
  toFirstDay,
  toLocalDate,
  type CalendarDate,
  type DatePrecision,
  type PartialDate,
} from '@book-lovers/core/dates/calendar-date';
import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../controls/segmented-control';
import { Text } from '../controls/text';
import { SPACING } from '../theme';
import { CalendarPicker } from './calendar-picker';

type DateMode = DatePrecision | 'empty';

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

function convertDate(
  date: PartialDate,
  mode: DateMode,
  today: CalendarDate,
): PartialDate | null {
  switch (mode) {
    case 'day':
      return today.startsWith(date) ? today : toFirstDay(date);
    case 'month':
      return date.slice(0, 'YYYY-MM'.length);
    case 'empty':
      return null;
  }
}

interface PartialDateFieldProps {
  label: string;
  value: PartialDate | null;
  onChange: (value: PartialDate | null) => void;
  precisions?: readonly DatePrecision[];
  /** The name of the null value. */
  emptyLabel?: string;
}

/** Picks a past day, a past month or no date. */
export function PartialDateField({
  label,
  value,
  onChange,
  precisions = ['day', 'month'],
  emptyLabel = 'Long ago',
}: PartialDateFieldProps): ReactNode {
  const today = toLocalDate(new Date());
  const selectedMode = value === null ? 'empty' : getPrecision(value);
  const modes: DateMode[] = [...precisions, 'empty'];
  const modeLabels = { day: 'A day', month: 'A month', empty: emptyLabel };

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {value !== null && (
          <Text variant="label" color="shelf">
            {formatPartialDate(value)}
          </Text>
        )}
      </View>
      <SegmentedControl
        label={label}
        options={modes.map((mode) => ({
          value: mode,
          label: modeLabels[mode],
        }))}
        value={selectedMode}
        onChange={(mode) => onChange(convertDate(value ?? today, mode, today))}
      />
      {value !== null && (
        <CalendarPicker
          key={selectedMode}
          value={value}
          maxDate={today}
          onChange={onChange}
        />
      )}
    </View>
  );
}
