import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function RoomsScreen(): ReactNode {
  return <Screen title="Rooms">{null}</Screen>;
}
