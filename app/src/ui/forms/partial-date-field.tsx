import {
  getPrecision,
  MIN_YEAR,
  toLocalDate,
  type DatePrecision,
  type PartialDate,
} from '@book-lovers/core/dates/calendar-date';
import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../controls/segmented-control';
import { Text } from '../controls/text';
import { SPACING } from '../theme';
import { convertDate } from './calendar-page';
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

interface PartialDateFieldProps {
  label: string;
  value: PartialDate | null;
  onChange: (value: PartialDate | null) => void;
  precisions?: readonly DatePrecision[];
  /** The name of the null value. */
  emptyLabel?: string;
  minDate?: PartialDate | null;
  /** Defaults to today. */
  maxDate?: PartialDate | null;
}

/** Picks a past day, a past month or no date. */
export function PartialDateField({
  label,
  value,
  onChange,
  precisions = ['day', 'month'],
  emptyLabel = 'Long ago',
  minDate,
  maxDate,
}: PartialDateFieldProps): ReactNode {
  const today = toLocalDate(new Date());
  const selectedMode = value === null ? 'empty' : getPrecision(value);
  const modes: DateMode[] = [...precisions, 'empty'];
  const modeLabels = { day: 'A day', month: 'A month', empty: emptyLabel };
  const bounds = {
    minDate: minDate ?? `${MIN_YEAR}-01-01`,
    maxDate: maxDate ?? today,
  };
  // Survives a change of mode, so that returning to "A day" restores the day.
  const [pickedDate, setPickedDate] = useState(value ?? today);

  function changeMode(mode: DateMode): void {
    const date =
      value === null || pickedDate.startsWith(value) ? pickedDate : value;
    setPickedDate(date);
    onChange(mode === 'empty' ? null : convertDate(date, mode, bounds));
  }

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
        onChange={changeMode}
      />
      {value !== null && (
        <CalendarPicker
          key={selectedMode}
          value={value}
          bounds={bounds}
          onChange={onChange}
        />
      )}
    </View>
  );
}
