import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ScanInviteScreen(): ReactNode {
  return <Screen title="ScanInvite">{null}</Screen>;
}
