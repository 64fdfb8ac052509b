import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ProfileScreen(): ReactNode {
  return <Screen title="Profile">{null}</Screen>;
}
