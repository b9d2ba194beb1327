import {createContext, useContext} from 'react';
import type {SessionManager} from '../store/SessionManager';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionContext);
  if (!sessionManager) {
    throw new Error('useSessionManager requires a SessionContext provider');
  }
  return sessionManager;
}
