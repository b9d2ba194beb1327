export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Showing a notification again with the same ID replaces it. */
  id: string;
  title: string;
  body: string;
  /** The handspan:// URL that a press opens, through `Links`. */
  url: string;
}

export interface VibrationCue {
  title: string;
  /** Epoch milliseconds. */
  at: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces the scheduled cues. Each vibrates without sound, also with the screen off. */
  setVibrationCues(cues: VibrationCue[]): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  cancelAll(): Promise<void>;
}
