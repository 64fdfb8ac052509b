import type { ReactNode } from 'react';

export function MyReadingScreen(): ReactNode {
  return null;
}
