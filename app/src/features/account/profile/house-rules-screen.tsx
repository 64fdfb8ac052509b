import type { ReactNode } from 'react';
import { Screen } from '../../../ui/layout/screen';
import { HouseRules } from './house-rules';

export function HouseRulesScreen(): ReactNode {
  return (
    <Screen title="House rules" isScrollable>
      <HouseRules />
    </Screen>
  );
}
