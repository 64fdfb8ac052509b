import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function HouseRulesScreen(): ReactNode {
  return <Screen title="HouseRules">{null}</Screen>;
}
