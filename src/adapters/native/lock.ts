import {t} from 'i18next';
import {BackHandler} from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type {Biometrics, PasscodeResult, ScreenPrivacy} from '../lock';
import NativeHandspan from './specs/NativeHandspan';

const BIOMETRY_TYPES = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
} as const;

// The library cannot ask for the passcode alone, so our own module does that.
const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

export const biometrics: Biometrics = {
  async getBiometryType() {
    // A sensor that cannot be queried leaves the passcode.
    const result = await sensor.isSensorAvailable().catch(() => null);
    return result?.biometryType ? BIOMETRY_TYPES[result.biometryType] : null;
  },
  // The library resolves with `success: false` on cancellation, and rejects on failure or lockout.
  verifyBiometrics: reason =>
    sensor
      .simplePrompt({
        promptMessage: reason,
        cancelButtonText: t('common.cancel'),
      })
      .then(
        ({success}) => (success ? 'verified' : 'cancelled'),
        () => 'failed',
      ),
  verifyPasscode: reason =>
    NativeHandspan.verifyPasscode(reason) as Promise<PasscodeResult>,
};

export const screenPrivacy: ScreenPrivacy = {
  hideFromAppSwitcher() {
    NativeHandspan.setAppSwitcherPrivacy(true);
    return () => NativeHandspan.setAppSwitcherPrivacy(false);
  },
  interceptBackButton() {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  },
  dismissShareSheet: () => NativeHandspan.dismissShareSheet(),
};
