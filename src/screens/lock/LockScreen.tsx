import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useSessionManager} from '../../context/SessionContext';
import {NoticeScreen} from '../signIn/NoticeScreen';
import {useUnlock} from './useUnlock';

export function LockScreen({canPrompt}: {canPrompt: boolean}) {
  const {t} = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const {biometryType, errorMessage, unlockWithBiometrics, unlockWithPasscode} =
    useUnlock(canPrompt);

  if (isSigningOut) {
    return <SignOutQuestion onCancel={() => setIsSigningOut(false)} />;
  }
  return (
    <NoticeScreen
      icon="lock-outline"
      title={t('lock.title')}
      message={t('lock.message')}>
      {errorMessage && <Banner tone="error" title={errorMessage} />}
      {biometryType && (
        <Button
          icon={biometryType === 'faceId' ? 'face-recognition' : 'fingerprint'}
          label={t(`lock.unlockWith.${biometryType}`)}
          onPress={unlockWithBiometrics}
        />
      )}
      {biometryType !== undefined && (
        <Button
          variant={biometryType ? 'secondary' : 'primary'}
          icon="dialpad"
          label={t('lock.usePasscode')}
          onPress={unlockWithPasscode}
        />
      )}
      <Button
        variant="text"
        label={t('lock.signOut')}
        onPress={() => setIsSigningOut(true)}
      />
    </NoticeScreen>
  );
}

/** Inline, because dialogs are hidden while the app is locked. */
function SignOutQuestion({onCancel}: {onCancel(): void}) {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  return (
    <NoticeScreen
      icon="logout"
      title={t('lock.signOutQuestion.title')}
      message={t('lock.signOutQuestion.message')}>
      <Button
        variant="danger"
        label={t('lock.signOut')}
        onPress={() => sessionManager.endSession('signed_out')}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </NoticeScreen>
  );
}
