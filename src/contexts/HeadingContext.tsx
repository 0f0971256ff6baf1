import type { PropsWithChildren } from 'react';

export function HeadingProvider({ children }: PropsWithChildren) {
  return <>{children}</>;
}
