import type { PropsWithChildren } from 'react';

export function DraftProvider({ children }: PropsWithChildren) {
  return <>{children}</>;
}
