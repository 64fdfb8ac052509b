import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ThreadScreen(): ReactNode {
  return <Screen title="Thread">{null}</Screen>;
}
