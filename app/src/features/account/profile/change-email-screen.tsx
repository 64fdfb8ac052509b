import type { ReactNode } from 'react';

export function ChangeEmailScreen(): ReactNode {
  return null;
}
