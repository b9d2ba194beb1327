import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {biometricAttemptFailed, ownerVerified} from '../../store/slices/lock';
import {useBiometryType} from './useBiometryType';

const MAX_FAILED_ATTEMPT_COUNT = 3;

/** The ways to unlock. It prompts once by itself, as soon as `canPrompt` is true. */
export function useUnlock(canPrompt: boolean) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {biometrics} = useAdapters();
  const enrolledType = useBiometryType();
  const failedAttemptCount = useAppSelector(
    state => state.lock.failedAttemptCount,
  );
  const [lacksPasscode, setLacksPasscode] = useState(false);
  const hasPrompted = useRef(false);
  const requiresPasscode = failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
  const biometryType = requiresPasscode ? null : enrolledType;

  async function unlockWithBiometrics() {
    const result = await biometrics.verifyBiometrics(t('lock.promptReason'));
    if (result === 'verified') {
      dispatch(ownerVerified());
    } else if (result === 'failed') {
      dispatch(biometricAttemptFailed());
    }
  }

  async function unlockWithPasscode() {
    const result = await biometrics.verifyPasscode(t('lock.promptReason'));
    setLacksPasscode(result === 'unavailable');
    if (result === 'verified') {
      dispatch(ownerVerified());
    }
  }

  function getErrorMessage(): string | null {
    if (lacksPasscode) {
      return t('lock.noPasscode');
    }
    if (requiresPasscode) {
      return t('lock.passcodeRequired');
    }
    return failedAttemptCount > 0 ? t('lock.notRecognised') : null;
  }

  const showPrompt = useEffectEvent(() =>
    biometryType ? unlockWithBiometrics() : unlockWithPasscode(),
  );
  const isReady = canPrompt && biometryType !== undefined;
  useEffect(() => {
    // A prompt makes the app inactive, so prompting on every activation would never stop.
    if (isReady && !hasPrompted.current) {
      hasPrompted.current = true;
      showPrompt();
    }
  }, [isReady]);

  return {
    biometryType,
    errorMessage: getErrorMessage(),
    unlockWithBiometrics,
    unlockWithPasscode,
  };
}
