import type { PropsWithChildren } from 'react';

export function DevShell({ children }: PropsWithChildren) {
  return children;
}
