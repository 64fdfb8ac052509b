import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function PeopleScreen(): ReactNode {
  return <Screen title="People">{null}</Screen>;
}
