import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function MyWheelScreen(): ReactNode {
  return <Screen title="MyWheel">{null}</Screen>;
}
