import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandedScreen} from '../../components/BrandedScreen';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmProvider, useConfirm} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {useAdapters} from '../../context/AdaptersContext';
import {useSessionManager} from '../../context/SessionContext';
import {useStyles} from '../../context/ThemeContext';
import type {Theme, Tone} from '../../theme';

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
    <StatusScreen
      icon="pause-circle-outline"
      tone="warning"
      messageKey="inactive">
      <Button
        label={t('signIn.inactive.signOut')}
        onPress={() => sessionManager.endSession('signed_out')}
      />
    </StatusScreen>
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
      <StatusScreen
        icon="database-alert-outline"
        tone="error"
        messageKey="storageError">
        <Button
          label={t('common.tryAgain')}
          onPress={sessionManager.restoreSession}
        />
        <EraseStorageButton />
      </StatusScreen>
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
    <StatusScreen icon="alert-circle-outline" tone="error" messageKey="crash">
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </StatusScreen>
  );
}

interface StatusScreenProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  messageKey: 'inactive' | 'storageError' | 'crash';
}

function StatusScreen({icon, tone, messageKey, children}: StatusScreenProps) {
  const {t} = useTranslation();
  return (
    <BrandedScreen>
      <Card>
        <EmptyState
          icon={icon}
          tone={tone}
          title={t(`signIn.${messageKey}.title`)}
          message={t(`signIn.${messageKey}.message`)}
        />
        {children}
      </Card>
    </BrandedScreen>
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
