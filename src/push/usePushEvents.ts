import {useEffect} from 'react';
import {useAdapters} from '../context/AdaptersContext';
import {useAppDispatch} from '../store/hooks';
import {catchUpEvents, subscribeToEvents} from './events';

/** Catches up at launch, on each push message, on returning to the app and on background fetch. */
export function usePushEvents(): void {
  const dispatch = useAppDispatch();
  const {appState, backgroundFetch} = useAdapters();

  useEffect(() => {
    const catchUp = () => dispatch(catchUpEvents());
    catchUp();
    const subscriptions = [
      dispatch(subscribeToEvents()),
      backgroundFetch.subscribe(catchUp),
      appState.subscribe(status => status === 'active' && catchUp()),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [dispatch, appState, backgroundFetch]);
}
