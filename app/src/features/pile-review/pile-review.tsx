import type { ReactNode } from 'react';

export function PileReview(): ReactNode {
  return null;
}
