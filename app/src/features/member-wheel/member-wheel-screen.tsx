import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function MemberWheelScreen(): ReactNode {
  return <Screen title="MemberWheel">{null}</Screen>;
}
