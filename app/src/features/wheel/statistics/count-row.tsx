import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';

export function CountRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <ListRow trailing={<Text color="textMuted">{value}</Text>}>
      <Text variant="prose" numberOfLines={2}>
        {label}
      </Text>
    </ListRow>
  );
}
