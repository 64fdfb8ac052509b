import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ChooseNameScreen(): ReactNode {
  return <Screen title="ChooseName">{null}</Screen>;
}
