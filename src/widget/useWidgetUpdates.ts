import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectAppointments} from '../store/selectors';
import {updateWidget} from './updateWidget';

/** Rewrites the widget's timeline whenever the schedule or the lock changes. */
export function useWidgetUpdates(): void {
  const dispatch = useAppDispatch();
  const appointments = useAppSelector(selectAppointments);
  const lock = useAppSelector(state => state.lock);
  const lockEnabled = useAppSelector(
    state => state.practice.account.lockEnabled,
  );

  useEffect(() => {
    dispatch(updateWidget());
  }, [dispatch, appointments, lock, lockEnabled]);
}
