import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export function AddBookScreen(): ReactNode {
  return <Screen title="AddBook">{null}</Screen>;
}
