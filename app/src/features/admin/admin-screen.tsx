import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function AdminScreen(): ReactNode {
  return <Screen title="Admin">{null}</Screen>;
}
