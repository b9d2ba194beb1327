import {createContext, useContext} from 'react';

/** True while a confirmation dialog is open. An action that awaits it shows no spinner. */
export const ConfirmingContext = createContext(false);

export function useIsConfirming(): boolean {
  return useContext(ConfirmingContext);
}
