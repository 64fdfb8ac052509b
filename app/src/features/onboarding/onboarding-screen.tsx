import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function OnboardingScreen(): ReactNode {
  return <Screen title="Onboarding">{null}</Screen>;
}
