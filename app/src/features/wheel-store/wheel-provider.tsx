import type { ReactNode } from 'react';

export function WheelProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children;
}
