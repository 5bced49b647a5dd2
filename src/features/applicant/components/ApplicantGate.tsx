import type { ReactNode } from 'react';

export function ApplicantGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
