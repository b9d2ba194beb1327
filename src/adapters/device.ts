import type {ComponentType} from 'react';

export type Unsubscribe = () => void;

export type SecretName = 'sessionToken' | 'storageKey';

export interface Keychain {
  /** Resolves to null only if no secret is stored. A failed read rejects. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Writes all the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Clock {
  /** Wall-clock time in epoch milliseconds. */
  getNow(): number;
  /** A monotonic time that keeps counting while the phone sleeps. */
  getElapsedRealtimeMs(): number;
  /** Calls `onTick` at an interval, in the background too for as long as the platform allows. */
  startTicker(intervalMs: number, onTick: () => void): Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Links {
  /** Opens a tel:, sms:, mailto: or https: URL in the app that handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The handspan:// URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** Wall-clock text: YYYY-MM-DD for a date, HH:mm for a time. */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
}

/** Shows `value` and opens the platform's picker when pressed. It fills its parent. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
