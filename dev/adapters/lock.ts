import type {
  BiometricResult,
  BiometryType,
  PasscodeResult,
} from '../../src/adapters/lock';

function createBiometrics() {
  const biometrics = {
    biometryType: 'faceId' as BiometryType | null,
    biometricResult: 'verified' as BiometricResult,
    passcodeResult: 'verified' as PasscodeResult,
    prompts: [] as ('biometrics' | 'passcode')[],
    getBiometryType: async () => biometrics.biometryType,
    async verifyBiometrics() {
      biometrics.prompts.push('biometrics');
      return biometrics.biometricResult;
    },
    async verifyPasscode() {
      biometrics.prompts.push('passcode');
      return biometrics.passcodeResult;
    },
  };
  return biometrics;
}

function createScreenPrivacy() {
  const screenPrivacy = {
    isHiddenFromAppSwitcher: false,
    isBackButtonIntercepted: false,
    shareSheetDismissalCount: 0,
    hideFromAppSwitcher: () => setFlag('isHiddenFromAppSwitcher'),
    interceptBackButton: () => setFlag('isBackButtonIntercepted'),
    dismissShareSheet() {
      screenPrivacy.shareSheetDismissalCount += 1;
    },
  };
  function setFlag(
    name: 'isHiddenFromAppSwitcher' | 'isBackButtonIntercepted',
  ) {
    screenPrivacy[name] = true;
    return () => {
      screenPrivacy[name] = false;
    };
  }
  return screenPrivacy;
}

/** Set `biometrics.biometricResult` or `passcodeResult` to choose how the next prompts end. */
export function createLockStandIns() {
  return {biometrics: createBiometrics(), screenPrivacy: createScreenPrivacy()};
}
