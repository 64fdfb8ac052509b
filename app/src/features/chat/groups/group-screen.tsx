import type { ReactNode } from 'react';

export function GroupScreen(): ReactNode {
  return null;
}
