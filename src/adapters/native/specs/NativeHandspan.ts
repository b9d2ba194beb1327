import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Implemented by HandspanModule.kt on Android, and by HandspanModule.mm on iOS. */
export interface Spec extends TurboModule {
  /** The HANDSPAN_SERVER_URL build setting. */
  getServerUrl(): string;
  getElapsedRealtimeMs(): number;
  /** Resolves to a `PasscodeResult`. */
  verifyPasscode(reason: string): Promise<string>;
  setAppSwitcherPrivacy(isEnabled: boolean): void;
  dismissShareSheet(): void;
  /** iOS stores the entries for WidgetKit. Android sets an alarm for the second entry. */
  scheduleWidgetTimeline(timelineJson: string): Promise<void>;
  /** Deletes the originals and intermediate copies that the photo picker leaves behind. */
  deletePhotoPickerFiles(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeHandspan');
