import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ShareFiveScreen(): ReactNode {
  return <Screen title="ShareFive">{null}</Screen>;
}
