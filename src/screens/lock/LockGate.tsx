import {
  useEffect,
  useLayoutEffect,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {AppStatus} from '../../adapters/device';
import {useAdapters} from '../../context/AdaptersContext';
import {LockContext} from '../../context/LockContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {appActivated, appBackgrounded} from '../../store/slices/lock';
import {LaunchScreen} from '../signIn/StatusScreens';
import {LockScreen} from './LockScreen';

/** Covers its children without unmounting them, so typed text and navigation survive the lock. */
export function LockGate({children}: PropsWithChildren) {
  const {appState, screenPrivacy} = useAdapters();
  const status = useSyncExternalStore(appState.subscribe, appState.getStatus);
  const isEnabled = useAppSelector(state => state.practice.account.lockEnabled);
  const {isVerified, backgroundedAtMs} = useAppSelector(state => state.lock);
  useLockTimeout();

  const isLocked = isEnabled && !isVerified;
  // Until the app is active again, the timeout has not been checked.
  const mayBeLocked = isLocked || (isEnabled && backgroundedAtMs !== null);
  const isCovered = mayBeLocked || (isEnabled && status !== 'active');

  useEffect(
    () => (isLocked ? undefined : screenPrivacy.hideFromAppSwitcher()),
    [isLocked, screenPrivacy],
  );

  return (
    <LockContext value={mayBeLocked}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        // Neither autoFocus nor a hardware keyboard may reach a control beneath the lock.
        onFocus={isLocked ? event => event.target.blur() : undefined}
        style={[styles.content, isCovered && styles.covered]}>
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? (
            <LockLayer isActive={status === 'active'} />
          ) : (
            <LaunchScreen />
          )}
        </View>
      )}
    </LockContext>
  );
}

/** The Lock screen, with everything that the platform draws above the app closed. */
function LockLayer({isActive}: {isActive: boolean}) {
  const {paymentSheet, screenPrivacy} = useAdapters();
  useEffect(() => {
    Keyboard.dismiss();
    paymentSheet.closeSheet();
    screenPrivacy.dismissShareSheet();
    return screenPrivacy.interceptBackButton();
  }, [paymentSheet, screenPrivacy]);
  return <LockScreen canPrompt={isActive} />;
}

function useLockTimeout(): void {
  const dispatch = useAppDispatch();
  const {appState, clock} = useAdapters();
  useLayoutEffect(() => {
    const recordStatus = (status: AppStatus) => {
      if (status === 'background') {
        dispatch(appBackgrounded(clock.getElapsedRealtimeMs()));
      } else if (status === 'active') {
        dispatch(appActivated(clock.getElapsedRealtimeMs()));
      }
    };
    recordStatus(appState.getStatus());
    return appState.subscribe(recordStatus);
  }, [dispatch, appState, clock]);
}

const styles = StyleSheet.create({
  content: {flex: 1},
  // `display: 'none'` would destroy the native views, and their scroll positions with them.
  covered: {opacity: 0, pointerEvents: 'none'},
});
