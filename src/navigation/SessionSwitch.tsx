import {useEffect, useSyncExternalStore} from 'react';
import {Provider} from 'react-redux';
import {useSessionManager} from '../context/SessionContext';
import {
  InactiveScreen,
  LaunchScreen,
  StorageErrorScreen,
} from '../screens/signIn/StatusScreens';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {SignedInApp} from './SignedInApp';

export function SessionSwitch() {
  const sessionManager = useSessionManager();
  const session = useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getState,
  );
  useEffect(() => {
    sessionManager.restoreSession();
  }, [sessionManager]);

  switch (session.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'storage_error':
      return <StorageErrorScreen />;
    case 'signed_out':
      return session.reason === 'subscription_inactive' ? (
        <InactiveScreen />
      ) : (
        <SignInScreen endReason={session.reason} />
      );
    case 'signed_in':
      return (
        <Provider store={session.store}>
          <SignedInApp />
        </Provider>
      );
  }
}
