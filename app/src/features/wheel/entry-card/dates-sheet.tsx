import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import type { Read } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ReactNode } from 'react';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { PartialDateField } from '../../../ui/forms/partial-date-field';
import { Sheet } from '../../../ui/overlays/sheet';
import { isDateAfter } from '@book-lovers/core/dates/calendar-date';
import type { EditorProps } from './sheet-props';

type ReadDates = Pick<Read, 'startedOn' | 'endedOn'>;

const START_FIELD = {
  name: 'startedOn',
  label: 'Started',
  emptyLabel: 'Not sure',
} as const;
const END_FIELDS = {
  finished: { name: 'endedOn', label: 'Finished', emptyLabel: 'Long ago' },
  stopped: { name: 'endedOn', label: 'Stopped', emptyLabel: 'Not sure' },
} as const;

interface ReadDatesFieldsProps {
  dates: ReadDates;
  outcome: Read['outcome'];
  onChange: (changedDates: Partial<ReadDates>) => void;
}

/** The start and end of a read, one expanded at a time. The start never follows the end. */
export function ReadDatesFields({
  dates,
  outcome,
  onChange,
}: ReadDatesFieldsProps): ReactNode {
  const [expandedName, setExpandedName] = useState<keyof ReadDates>(
    outcome === null ? 'startedOn' : 'endedOn',
  );
  // Kept while an earlier end hides it, and restored when the end moves back.
  const [pickedStart, setPickedStart] = useState(dates.startedOn);
  const fields =
    outcome === null ? [START_FIELD] : [START_FIELD, END_FIELDS[outcome]];

  function changeDate(name: keyof ReadDates, date: string | null): void {
    if (name === 'startedOn') {
      setPickedStart(date);
      onChange({ startedOn: date });
      return;
    }
    const isBeforeStart =
      date !== null && pickedStart !== null && isDateAfter(pickedStart, date);
    const startedOn = isBeforeStart ? null : pickedStart;
    onChange({
      endedOn: date,
      ...(startedOn !== dates.startedOn && { startedOn }),
    });
  }

  return fields.map(({ name, label, emptyLabel }) => {
    const value = dates[name];
    return name === expandedName ? (
      <PartialDateField
        key={name}
        label={label}
        emptyLabel={emptyLabel}
        value={value}
        maxDate={name === 'startedOn' ? dates.endedOn : null}
        onChange={(date) => changeDate(name, date)}
      />
    ) : (
      <MenuRow
        key={name}
        label={label}
        description={value ? formatPartialDate(value) : emptyLabel}
        onPress={() => setExpandedName(name)}
      />
    );
  });
}

/** Edits the current read, or the latest finished one. */
export function DatesSheet({ entry, onClose }: EditorProps): ReactNode {
  const { submitChange, refusal } = useInlineSubmit();
  // Only edited dates are sent, so that another device's edit of the other one stays.
  const [edits, setEdits] = useState<Partial<ReadDates>>({});
  const isShelved = entry.state === 'shelf';
  const dates = {
    startedOn: entry.startedOn,
    endedOn: isShelved ? entry.finishedOn : null,
    ...edits,
  };

  function saveDates(): void {
    void submitChange(
      {
        type: 'setDates',
        entryId: entry.id,
        startedOn: edits.startedOn,
        finishedOn: edits.endedOn,
      },
      { onSaved: onClose },
    );
  }

  return (
    <Sheet
      title="Edit dates"
      onClose={onClose}
      footer={
        <>
          <InlineRefusal refusal={refusal} />
          <Button label="Save dates" onPress={saveDates} />
        </>
      }
    >
      <ReadDatesFields
        dates={dates}
        outcome={isShelved ? 'finished' : null}
        onChange={(changedDates) => setEdits({ ...edits, ...changedDates })}
      />
    </Sheet>
  );
}
