import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function RoomScreen(): ReactNode {
  return <Screen title="Room">{null}</Screen>;
}
