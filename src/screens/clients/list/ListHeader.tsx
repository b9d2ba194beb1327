import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Stack} from '../../../components/Stack';
import {useStyles} from '../../../context/ThemeContext';
import {useAppSelector} from '../../../store/hooks';
import type {Theme} from '../../../theme';

/** The connection's state, then `children`, above a list of clients. */
export function ListHeader({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const progress = useAppSelector(state => state.status.downloadProgress);
  return (
    <Stack gap="sm" style={styles.header}>
      <OfflineBanner />
      {progress && (
        <Banner
          tone="primary"
          icon="cloud-download-outline"
          message={t('clients.downloading', progress)}
        />
      )}
      {children}
    </Stack>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    header: {
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.lg,
    },
  });
