import { SHORT_STATE_LABELS } from '../../../components/wheel-labels';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { Text } from '../../../ui/controls/text';
import { PartialDateField } from '../../../ui/forms/partial-date-field';
import { ADD_TARGETS, TARGET_LABELS, type EntryOptions } from './entry-options';

const TARGET_OPTIONS = ADD_TARGETS.map((value) => ({
  value,
  label: SHORT_STATE_LABELS[value],
}));

interface EntryOptionsFieldsProps {
  options: EntryOptions;
  onChange: (options: EntryOptions) => void;
}

export function EntryOptionsFields({
  options,
  onChange,
}: EntryOptionsFieldsProps): ReactNode {
  return (
    <>
      <SegmentedControl
        label="Where it goes"
        options={TARGET_OPTIONS}
        value={options.state}
        onChange={(state) => onChange({ ...options, state })}
      />
      <Text variant="caption" color="textMuted" align="center">
        {TARGET_LABELS[options.state].hint}
      </Text>
      {options.state === 'shelf' && (
        <PartialDateField
          label="Finished"
          precisions={['month']}
          value={options.finishedOn}
          onChange={(finishedOn) => onChange({ ...options, finishedOn })}
        />
      )}
      <SwitchRow
        label="Private"
        description="Only you will see private books."
        icon={Lock}
        value={options.isPrivate}
        onValueChange={(isPrivate) => onChange({ ...options, isPrivate })}
      />
    </>
  );
}
