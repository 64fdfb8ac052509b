import type { ReactNode } from 'react';

export function NewGroupScreen(): ReactNode {
  return null;
}
