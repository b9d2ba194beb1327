import {createContext, useContext} from 'react';

/** True while the network or the server is unreachable. False before sign-in. */
export const OfflineContext = createContext(false);

export function useIsOffline(): boolean {
  return useContext(OfflineContext);
}
