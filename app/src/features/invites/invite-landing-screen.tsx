import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function InviteLandingScreen(): ReactNode {
  return <Screen title="InviteLanding">{null}</Screen>;
}
