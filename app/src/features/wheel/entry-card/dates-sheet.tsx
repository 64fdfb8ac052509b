import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import type { ReadingDates } from '@book-lovers/core/wheel/reading-dates';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { useActionRunner } from '../../../state/wheel/use-action-runner';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { PartialDateField } from '../../../ui/forms/partial-date-field';

const START_FIELD = {
  name: 'startedOn',
  label: 'Started',
  emptyLabel: 'Not sure',
} as const;
const FINISH_FIELD = {
  name: 'finishedOn',
  label: 'Finished',
  emptyLabel: 'Long ago',
} as const;

interface DatesSheetProps {
  entry: WheelEntry;
  onClose: () => void;
}

export function DatesSheet({ entry, onClose }: DatesSheetProps): ReactNode {
  const { setDates } = useWheelActions();
  const { refusal, runAction } = useActionRunner();
  const isShelved = entry.state === 'shelf';
  const [expandedName, setExpandedName] = useState<keyof ReadingDates>(
    isShelved ? 'finishedOn' : 'startedOn',
  );
  const [editedDates, setEditedDates] = useState<Partial<ReadingDates>>({});
  const dates = { ...entry, ...editedDates };
  const fields = isShelved ? [START_FIELD, FINISH_FIELD] : [START_FIELD];

  return (
    <Sheet
      title="Edit dates"
      onClose={onClose}
      footer={
        <>
          {refusal !== null && <Notice tone="error" message={refusal} />}
          <Button
            label="Save dates"
            onPress={() => runAction(setDates(entry.id, editedDates), onClose)}
          />
        </>
      }
    >
      {fields.map(({ name, label, emptyLabel }) => {
        const value = dates[name];
        return name === expandedName ? (
          <PartialDateField
            key={name}
            label={label}
            emptyLabel={emptyLabel}
            value={value}
            onChange={(date) =>
              setEditedDates({ ...editedDates, [name]: date })
            }
          />
        ) : (
          <MenuRow
            key={name}
            label={label}
            description={value ? formatPartialDate(value) : emptyLabel}
            onPress={() => setExpandedName(name)}
          />
        );
      })}
    </Sheet>
  );
}
