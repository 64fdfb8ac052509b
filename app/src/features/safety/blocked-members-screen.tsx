import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function BlockedMembersScreen(): ReactNode {
  return <Screen title="BlockedMembers">{null}</Screen>;
}
