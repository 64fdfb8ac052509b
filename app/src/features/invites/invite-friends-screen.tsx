import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function InviteFriendsScreen(): ReactNode {
  return <Screen title="InviteFriends">{null}</Screen>;
}
