import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function WelcomeScreen(): ReactNode {
  return <Screen title="Welcome">{null}</Screen>;
}
