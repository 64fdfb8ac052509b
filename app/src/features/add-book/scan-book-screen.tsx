import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ScanBookScreen(): ReactNode {
  return <Screen title="ScanBook">{null}</Screen>;
}
