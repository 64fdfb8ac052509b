import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/controls/icon';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';

interface RadioListProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among more options than a segmented control can hold. */
export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          trailing={
            option.value === value && (
              <Icon glyph={Check} size={18} color="pile" />
            )
          }
          onPress={() => onChange(option.value)}
        >
          <Text>{option.label}</Text>
        </ListRow>
      ))}
    </View>
  );
}
