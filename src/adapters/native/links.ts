import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import type {Links, Unsubscribe} from '../device';

const DUPLICATE_PRESS_WINDOW_MS = 3_000;

const listeners = new Set<(url: string) => void>();
/** The latest URL that arrived before the navigator was listening. */
let pendingUrl: string | null = null;
let lastPress: {notificationId?: string; time: number} | undefined;

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  async getInitialUrl() {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Call it each time the root mounts: a new Android activity has a launch URL of its own. */
export function listenForLinks(): Unsubscribe {
  Linking.getInitialURL().then(url => url && deliverUrl(url));
  notifee
    .getInitialNotification()
    .then(
      initial =>
        initial && deliverNotificationUrl(initial.notification, Infinity),
    );
  const subscription = Linking.addEventListener('url', ({url}) =>
    deliverUrl(url),
  );
  const unsubscribeFromPresses = notifee.onForegroundEvent(
    handleNotificationEvent,
  );
  return () => {
    subscription.remove();
    unsubscribeFromPresses();
  };
}

/** Call it from the entry point: Android reports such a press before the app mounts. */
export function listenForBackgroundPresses(): void {
  notifee.onBackgroundEvent(async event => handleNotificationEvent(event));
}

function handleNotificationEvent({type, detail}: Event): void {
  if (type === EventType.PRESS && detail.notification) {
    // A later notification can reuse an ID, so only an immediate repeat is a duplicate.
    deliverNotificationUrl(detail.notification, DUPLICATE_PRESS_WINDOW_MS);
  }
}

/** A press that launches the app arrives both as an event and as the initial notification. */
function deliverNotificationUrl(
  {id, data}: Notification,
  duplicateWindowMs: number,
): void {
  const isDuplicate =
    lastPress !== undefined &&
    lastPress.notificationId === id &&
    Date.now() - lastPress.time < duplicateWindowMs;
  if (typeof data?.url === 'string' && !isDuplicate) {
    lastPress = {notificationId: id, time: Date.now()};
    deliverUrl(data.url);
  }
}

function deliverUrl(url: string): void {
  pendingUrl = listeners.size === 0 ? url : null;
  listeners.forEach(listener => listener(url));
}
