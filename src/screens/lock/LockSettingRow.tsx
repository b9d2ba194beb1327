import {useTranslation} from 'react-i18next';
import {useUpdateAccountMutation} from '../../api/generated';
import {createLocalError} from '../../api/localError';
import {SwitchRow} from '../../components/ListRow';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch, usePractice} from '../../store/hooks';
import {ownerVerified} from '../../store/slices/lock';
import {useBiometryType} from './useBiometryType';

export function LockSettingRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {biometrics} = useAdapters();
  const {lockEnabled} = usePractice().account;
  const biometryType = useBiometryType();
  const [updateAccount] = useUpdateAccountMutation();
  // A lock that is already on can still be turned off, with the passcode.
  const isUnavailable = biometryType === null && !lockEnabled;

  async function changeSetting(isEnabled: boolean) {
    const reason = t('lock.setting.promptReason');
    const result = await (biometryType === null
      ? biometrics.verifyPasscode(reason)
      : biometrics.verifyBiometrics(reason));
    if (result === 'verified') {
      dispatch(ownerVerified());
      await updateAccount({lockEnabled: isEnabled}).unwrap();
      showToast(
        t(isEnabled ? 'lock.setting.turnedOn' : 'lock.setting.turnedOff'),
      );
    } else if (result !== 'cancelled') {
      throw createLocalError('not_verified', t('lock.setting.notConfirmed'));
    }
  }

  return (
    <SwitchRow
      icon="lock-outline"
      title={t('lock.setting.title')}
      subtitle={t(
        isUnavailable ? 'lock.setting.notEnrolled' : 'lock.setting.description',
      )}
      value={lockEnabled}
      onChange={changeSetting}
      disabled={isUnavailable}
      needsConnection={!isUnavailable}
    />
  );
}
