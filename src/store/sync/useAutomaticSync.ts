import {useEffect} from 'react';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch, useAppSelector} from '../hooks';
import {statusChanged} from '../slices/status';
import type {RootState} from '../types';
import {checkSubscription, refreshPractice, syncPractice} from './syncPractice';

const REFRESH_INTERVAL_MS = 5 * 60_000;
const RETRY_INTERVAL_MS = 5_000;
const DOWNLOAD_RETRY_INTERVAL_MS = 30_000;

function selectRetryInterval({status}: RootState): number | null {
  if (!status.isServerReachable || status.syncError) {
    return RETRY_INTERVAL_MS;
  }
  return status.downloadError ? DOWNLOAD_RETRY_INTERVAL_MS : null;
}

/** Syncs at launch, on returning to the app, on reconnecting, and at intervals. */
export function useAutomaticSync(): void {
  const dispatch = useAppDispatch();
  const {appState, connectivity} = useAdapters();
  const retryIntervalMs = useAppSelector(selectRetryInterval);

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
    if (retryIntervalMs !== null) {
      const timer = setInterval(
        () => dispatch(syncPractice()),
        retryIntervalMs,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, retryIntervalMs]);
}
