import {useEffect} from 'react';
import {useAdapters} from '../context/AdaptersContext';
import {useAppDispatch} from '../store/hooks';
import {catchUpEvents, subscribeToEvents} from './events';

/** Catches up at launch, on each push message and on returning to the app. */
export function usePushEvents(): void {
  const dispatch = useAppDispatch();
  const {appState} = useAdapters();

  useEffect(() => {
    const catchUp = () => dispatch(catchUpEvents());
    catchUp();
    const subscriptions = [
      dispatch(subscribeToEvents()),
      appState.subscribe(status => status === 'active' && catchUp()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [dispatch, appState]);
}
