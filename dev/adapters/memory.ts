/** Stand-ins that need no browser, so that Jest uses them too. Each adds its own controls. */
import type {AppStatus, Clock, Unsubscribe} from '../../src/adapters/device';
import type {
  LocalNotification,
  NotificationPermission,
  VibrationCue,
} from '../../src/adapters/notifications';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    subscribe(listener: (value: Value) => unknown): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(value: Value): Promise<void> {
      await Promise.all([...listeners].map(listener => listener(value)));
    },
  };
}

function createAppState() {
  const {subscribe, emit} = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    subscribe,
    getStatus: () => currentStatus,
    setStatus(status: AppStatus) {
      currentStatus = status;
      emit(status);
    },
  };
}

function createLinks() {
  const {subscribe, emit} = createEmitter<string>();
  const links = {
    initialUrl: null as string | null,
    openedUrls: [] as string[],
    subscribe,
    /** Acts as a press on a notification or the widget. */
    receiveUrl: emit,
    getInitialUrl: async () => links.initialUrl,
    async openUrl(url: string) {
      links.openedUrls.push(url);
    },
    openAppSettings: (): Promise<void> => links.openUrl('app-settings:'),
  };
  return links;
}

function createNotifications() {
  const notifications = {
    permission: 'granted' as NotificationPermission,
    shown: [] as LocalNotification[],
    cues: [] as VibrationCue[],
    getPermission: async () => notifications.permission,
    requestPermission: async () => notifications.permission,
    async showNotification(notification: LocalNotification) {
      notifications.shown.push(notification);
    },
    async setVibrationCues(cues: VibrationCue[]) {
      notifications.cues = cues;
    },
    async cancelAll() {
      notifications.shown = [];
      notifications.cues = [];
    },
  };
  return notifications;
}

const clock: Clock = {
  getNow: () => Date.now(),
  getElapsedRealtimeMs: () => performance.now(),
  startTicker(intervalMs, onTick) {
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  },
};

export function createMemoryStandIns() {
  return {
    appState: createAppState(),
    clock,
    links: createLinks(),
    notifications: createNotifications(),
  };
}
