import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandedScreen} from '../../components/BrandedScreen';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Logo} from '../../components/Logo';
import {useSessionManager} from '../../context/SessionContext';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';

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
    <BrandedScreen>
      <Card>
        <EmptyState
          icon="pause-circle-outline"
          tone="warning"
          title={t('signIn.inactive.title')}
          message={t('signIn.inactive.message')}
        />
        <Button
          label={t('signIn.inactive.signOut')}
          onPress={() => sessionManager.endSession('signed_out')}
        />
      </Card>
    </BrandedScreen>
  );
}

export function StorageErrorScreen() {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  return (
    <BrandedScreen>
      <Card>
        <EmptyState
          icon="database-alert-outline"
          tone="error"
          title={t('signIn.storageError.title')}
          message={t('signIn.storageError.message')}
        />
        <Button
          label={t('common.tryAgain')}
          onPress={sessionManager.restoreSession}
        />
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
