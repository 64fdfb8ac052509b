import type { Schedule } from '@book-lovers/core/chat/reading-group';
import { addCalendarDays } from '@book-lovers/core/dates/calendar-date';
import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { MenuRow } from '../../../ui/controls/list-row';
import { CalendarPicker } from '../../../ui/forms/calendar-picker';
import { useToday } from '../timeline/use-today';

const MAX_DISTANCE_DAYS = 730;

const FIELDS = [
  { name: 'startsOn', label: 'Start' },
  { name: 'finishesOn', label: 'Finish' },
] as const;

interface ScheduleFieldsProps {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
}

/** Each calendar offers only the dates that keep the start before the finish. */
export function ScheduleFields({
  value,
  onChange,
}: ScheduleFieldsProps): ReactNode {
  const today = useToday();
  const [openName, setOpenName] = useState<keyof Schedule>();
  const { startsOn, finishesOn } = value;
  const bounds = {
    startsOn: {
      minDate: addCalendarDays(finishesOn ?? today, -MAX_DISTANCE_DAYS),
      maxDate: finishesOn
        ? addCalendarDays(finishesOn, -1)
        : addCalendarDays(today, MAX_DISTANCE_DAYS),
    },
    finishesOn: {
      minDate: addCalendarDays(startsOn ?? today, 1),
      maxDate: addCalendarDays(startsOn ?? today, MAX_DISTANCE_DAYS),
    },
  };

  function toggleField(name: keyof Schedule): void {
    setOpenName(name === openName ? undefined : name);
    if (value[name] === null) {
      const { minDate, maxDate } = bounds[name];
      const [, nearestToToday] = [minDate, today, maxDate].sort();
      onChange({ ...value, [name]: nearestToToday });
    }
  }

  function pickDate(name: keyof Schedule, date: string | null): void {
    onChange({ ...value, [name]: date });
    setOpenName(undefined);
  }

  return (
    <View>
      {FIELDS.map(({ name, label }) => (
        <Fragment key={name}>
          <MenuRow
            label={label}
            description={
              value[name] ? formatPartialDate(value[name]) : 'No date'
            }
            aria-expanded={name === openName}
            trailing={<Icon glyph={CalendarDays} color="textMuted" />}
            onPress={() => toggleField(name)}
          />
          {name === openName && value[name] && (
            <>
              <CalendarPicker
                value={value[name]}
                bounds={bounds[name]}
                onChange={(date) => pickDate(name, date)}
              />
              <Button
                label={`No ${label.toLowerCase()} date`}
                variant="plain"
                onPress={() => pickDate(name, null)}
              />
            </>
          )}
        </Fragment>
      ))}
    </View>
  );
}
