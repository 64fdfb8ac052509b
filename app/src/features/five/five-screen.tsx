import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function FiveScreen(): ReactNode {
  return <Screen title="Five">{null}</Screen>;
}
