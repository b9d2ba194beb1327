import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {AppState, type AppStateStatus} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import type {
  AppStateMonitor,
  AppStatus,
  Clipboard,
  Clock,
  Connectivity,
} from '../device';
import NativeHandspan from './specs/NativeHandspan';

function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appState: AppStateMonitor = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(toAppStatus(state)),
    );
    return () => subscription.remove();
  },
};

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};

export const clock: Clock = {
  getNow: () => Date.now(),
  getElapsedRealtimeMs: () => NativeHandspan.getElapsedRealtimeMs(),
  startTicker(intervalMs, onTick) {
    const timerId = BackgroundTimer.setInterval(onTick, intervalMs);
    return () => BackgroundTimer.clearInterval(timerId);
  },
};

// NetInfo would otherwise poll a third party's address. The store tracks our own server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  subscribe(listener) {
    let previousState: boolean | undefined;
    // NetInfo also reports changes of signal strength, and null while the state is unknown.
    return NetInfo.addEventListener(state => {
      const isConnected = state.isConnected !== false;
      if (isConnected !== previousState) {
        previousState = isConnected;
        listener(isConnected);
      }
    });
  },
};
