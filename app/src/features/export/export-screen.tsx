import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function ExportScreen(): ReactNode {
  return <Screen title="Export">{null}</Screen>;
}
