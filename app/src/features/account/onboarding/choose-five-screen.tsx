import type { ReactNode } from 'react';

export function ChooseFiveScreen(): ReactNode {
  return null;
}
