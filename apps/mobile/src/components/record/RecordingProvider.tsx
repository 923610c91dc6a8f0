import type { PropsWithChildren } from 'react';

// SLOT
export function RecordingProvider({ children }: PropsWithChildren) {
  return children;
}
