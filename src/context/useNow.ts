import {useEffect, useState} from 'react';
import {useAdapters} from './AdaptersContext';

const DEFAULT_INTERVAL_MS = 30_000;

/** The current time in epoch milliseconds, updated at an interval and on returning to the app. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const {clock, appState} = useAdapters();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState, intervalMs]);

  return now;
}
