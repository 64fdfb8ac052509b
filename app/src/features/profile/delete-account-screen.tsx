import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function DeleteAccountScreen(): ReactNode {
  return <Screen title="DeleteAccount">{null}</Screen>;
}
