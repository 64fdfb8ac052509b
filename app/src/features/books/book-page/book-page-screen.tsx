import type { ReactNode } from 'react';

export function BookPageScreen(): ReactNode {
  return null;
}
