import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmProvider, useConfirm} from '../../components/ConfirmDialog';
import {Logo} from '../../components/Logo';
import {useAdapters} from '../../context/AdaptersContext';
import {useSessionManager} from '../../context/SessionContext';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {NoticeScreen} from './NoticeScreen';

export function LaunchScreen() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.launch}>
      <Logo size={96} />
    </View>
  );
}

export function InactiveScreen() {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  return (
    <NoticeScreen
      icon="pause-circle-outline"
      tone="warning"
      title={t('signIn.inactive.title')}
      message={t('signIn.inactive.message')}>
      <Button
        label={t('signIn.inactive.signOut')}
        onPress={() => sessionManager.endSession('signed_out')}
      />
    </NoticeScreen>
  );
}

export function StorageErrorScreen() {
  const {t} = useTranslation();
  const {appState} = useAdapters();
  const sessionManager = useSessionManager();
  // iOS can launch the app in the background before the first unlock, when the keychain is closed.
  useEffect(
    () => appState.subscribe(sessionManager.restoreSession),
    [appState, sessionManager],
  );
  return (
    <ConfirmProvider>
      <NoticeScreen
        icon="cellphone-remove"
        tone="error"
        title={t('signIn.storageError.title')}
        message={t('signIn.storageError.message')}>
        <Button
          label={t('common.tryAgain')}
          onPress={sessionManager.restoreSession}
        />
        <EraseStorageButton />
      </NoticeScreen>
    </ConfirmProvider>
  );
}

function EraseStorageButton() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const sessionManager = useSessionManager();

  async function eraseStorage() {
    const isConfirmed = await confirm({
      title: t('signIn.storageError.eraseTitle'),
      message: t('signIn.storageError.eraseMessage'),
      confirmLabel: t('signIn.storageError.eraseConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionManager.eraseStorage();
    }
  }

  return (
    <Button
      variant="text"
      label={t('signIn.storageError.erase')}
      onPress={eraseStorage}
    />
  );
}

export function CrashScreen({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <NoticeScreen
      icon="alert-circle-outline"
      tone="error"
      title={t('signIn.crash.title')}
      message={t('signIn.crash.message')}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </NoticeScreen>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    launch: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.header,
    },
  });
