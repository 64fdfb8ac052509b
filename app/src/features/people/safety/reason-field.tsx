import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  type ReportForm,
} from '@book-lovers/core/moderation/report';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { MenuRow } from '../../../ui/controls/list-row';
import { Notice } from '../../../ui/layout/notice';

export function ReasonField({
  control,
}: {
  control: Control<ReportForm>;
}): ReactNode {
  const { field, fieldState } = useController({ control, name: 'reason' });
  const errorMessage = fieldState.error?.message;

  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <View role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map((reason) => {
          const isSelected = reason === field.value;
          return (
            <MenuRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              label={REPORT_REASON_LABELS[reason]}
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'pile' : undefined}
              trailing={null}
              onPress={() => field.onChange(reason)}
            />
          );
        })}
      </View>
    </>
  );
}
