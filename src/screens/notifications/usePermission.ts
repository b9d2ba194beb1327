import {useCallback, useEffect, useState} from 'react';
import type {NotificationPermission} from '../../adapters/notifications';
import {useAdapters} from '../../context/AdaptersContext';

/** The notification permission, read again on returning from the system settings. */
export function usePermission() {
  const {appState, notifications} = useAdapters();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const readPermission = () =>
      notifications.getPermission().then(setPermission);
    readPermission();
    return appState.subscribe(
      status => status === 'active' && readPermission(),
    );
  }, [appState, notifications]);

  const requestPermission = useCallback(
    () => notifications.requestPermission().then(setPermission),
    [notifications],
  );
  return {permission, requestPermission};
}
