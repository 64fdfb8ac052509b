import type { ReactNode } from 'react';

export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
