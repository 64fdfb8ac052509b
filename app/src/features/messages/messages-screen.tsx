import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function MessagesScreen(): ReactNode {
  return <Screen title="Messages">{null}</Screen>;
}
