import type {Unsubscribe} from './device';

export type BiometryType = 'faceId' | 'touchId' | 'biometrics';
export type BiometricResult = 'verified' | 'cancelled' | 'failed';
/** `unavailable` means that the phone has no passcode. */
export type PasscodeResult = 'verified' | 'cancelled' | 'unavailable';

export interface Biometrics {
  /** Resolves to null if none are enrolled or the app may not use them. */
  getBiometryType(): Promise<BiometryType | null>;
  verifyBiometrics(reason: string): Promise<BiometricResult>;
  verifyPasscode(reason: string): Promise<PasscodeResult>;
}

export interface ScreenPrivacy {
  /** Blanks the app, modals included, in the app switcher until the result is called. */
  hideFromAppSwitcher(): Unsubscribe;
  /** Makes Android's back button leave the app, not navigate, until the result is called. */
  interceptBackButton(): Unsubscribe;
  /** The share sheet draws above the app and can hold a client's record. */
  dismissShareSheet(): void;
}
