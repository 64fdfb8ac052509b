import type { ReactNode } from 'react';

export function RecentlyRemovedScreen(): ReactNode {
  return null;
}
