import type {PropsWithChildren} from 'react';

export function LockGate({children}: PropsWithChildren<{isRestored: boolean}>) {
  return children;
}
