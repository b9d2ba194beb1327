import {useEffect, useState} from 'react';
import {getLocalDate} from '../utils/dates';
import {useAdapters} from './AdaptersContext';

const UPDATE_INTERVAL_MS = 30_000;

/** The current time in epoch milliseconds, updated at an interval and on returning to the app. */
export function useNow(): number {
  return useClockValue(Number);
}

/** The current local date. It re-renders its caller only at midnight. */
export function useTodayDate(): string {
  return useClockValue(getLocalDate);
}

function useClockValue<Value>(getValue: (now: number) => Value): Value {
  const {clock, appState} = useAdapters();
  const [value, setValue] = useState(() => getValue(clock.getNow()));

  useEffect(() => {
    const updateValue = () => setValue(getValue(clock.getNow()));
    const timer = setInterval(updateValue, UPDATE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateValue);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState, getValue]);

  return value;
}
