import {
  getPrecision,
  isDateAfter,
  type PartialDate,
} from '@book-lovers/core/dates/calendar-date';
import {
  getCalendarPage,
  type CalendarUnit,
  type DateBounds,
} from './calendar-page';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { Text } from '../controls/text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { Touchable } from '../controls/touchable';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const PAGE_NAMES = { day: 'month', month: 'year', year: 'years' };

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  dayColumn: { width: '14.28%' },
  wideColumn: { width: '25%' },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedCell: { backgroundColor: colors.shelf },
}));

interface CalendarPickerProps {
  /** Its precision decides whether a day or a month is picked. */
  value: PartialDate;
  bounds: DateBounds;
  onChange: (value: PartialDate) => void;
}

/** The system pickers on iOS and Android cannot both pick a month alone. */
export function CalendarPicker({
  value,
  bounds,
  onChange,
}: CalendarPickerProps): ReactNode {
  const styles = useStyles();
  const [unit, setUnit] = useState<CalendarUnit>(getPrecision(value));
  const [anchor, setAnchor] = useState(value);
  const page = getCalendarPage(unit, anchor);
  const columnStyle = unit === 'day' ? styles.dayColumn : styles.wideColumn;

  function isOutOfRange(date: string): boolean {
    return (
      isDateAfter(bounds.minDate, date) || isDateAfter(date, bounds.maxDate)
    );
  }

  function selectCell(cellValue: string): void {
    if (unit === getPrecision(value)) {
      onChange(cellValue);
      return;
    }
    setAnchor(cellValue);
    setUnit(unit === 'year' ? 'month' : 'day');
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          label={`Previous ${PAGE_NAMES[unit]}`}
          icon={ChevronLeft}
          isRepeatable
          isDisabled={isOutOfRange(page.previousAnchor)}
          onPress={() => setAnchor(page.previousAnchor)}
        />
        {unit === 'year' ? (
          <Text variant="label">{page.title}</Text>
        ) : (
          <Button
            label={page.title}
            accessibilityLabel={`${page.title}, choose another ${PAGE_NAMES[unit]}`}
            variant="plain"
            isCompact
            onPress={() => setUnit(unit === 'day' ? 'month' : 'year')}
          />
        )}
        <IconButton
          label={`Next ${PAGE_NAMES[unit]}`}
          icon={ChevronRight}
          isRepeatable
          isDisabled={isOutOfRange(page.nextAnchor)}
          onPress={() => setAnchor(page.nextAnchor)}
        />
      </View>
      {unit === 'day' && (
        <View aria-hidden style={styles.grid}>
          {WEEKDAY_LABELS.map((label) => (
            <Text
              key={label}
              variant="caption"
              color="textMuted"
              align="center"
              style={columnStyle}
            >
              {label}
            </Text>
          ))}
        </View>
      )}
      <View role="radiogroup" aria-label={page.title} style={styles.grid}>
        {Array.from({ length: page.leadingBlankCount }, (_, index) => (
          <View key={index} style={columnStyle} />
        ))}
        {page.cells.map((cell) => {
          const isSelected = value.startsWith(cell.value);
          return (
            <Touchable
              key={cell.value}
              role="radio"
              aria-label={cell.fullLabel}
              aria-checked={isSelected}
              disabled={isOutOfRange(cell.value)}
              onPress={() => selectCell(cell.value)}
              style={[
                styles.cell,
                columnStyle,
                isSelected && styles.selectedCell,
              ]}
            >
              <Text color={isSelected ? 'surface' : 'text'} align="center">
                {cell.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
