import {createContext, useContext} from 'react';

/** True while the Lock screen covers the app. Modals hide themselves, since they draw above it. */
export const LockContext = createContext(false);

export function useIsLocked(): boolean {
  return useContext(LockContext);
}
