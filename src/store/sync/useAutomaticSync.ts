import {useEffect} from 'react';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch, useAppSelector} from '../hooks';
import {statusChanged} from '../slices/status';
import {checkSubscription, refreshPractice, syncPractice} from './syncPractice';

const REFRESH_INTERVAL_MS = 5 * 60_000;
const RETRY_INTERVAL_MS = 5_000;

/** Syncs at launch, on returning to the app, on reconnecting, and at intervals. */
export function useAutomaticSync(): void {
  const dispatch = useAppDispatch();
  const {appState, connectivity} = useAdapters();
  const needsRetry = useAppSelector(
    ({status}) => !status.isServerReachable || status.syncError !== null,
  );

  useEffect(() => {
    const syncNow = () => {
      // The sync that follows reports the same failure.
      dispatch(checkSubscription()).catch(() => undefined);
      dispatch(syncPractice());
    };
    const unsubscribeFromNetwork = connectivity.subscribe(
      isNetworkConnected => {
        dispatch(statusChanged({isNetworkConnected}));
        syncNow();
      },
    );
    const unsubscribeFromAppState = appState.subscribe(
      status => status === 'active' && syncNow(),
    );
    const timer = setInterval(
      () => dispatch(refreshPractice()),
      REFRESH_INTERVAL_MS,
    );
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      clearInterval(timer);
    };
  }, [dispatch, appState, connectivity]);

  useEffect(() => {
    if (needsRetry) {
      const timer = setInterval(
        () => dispatch(syncPractice()),
        RETRY_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, needsRetry]);
}
