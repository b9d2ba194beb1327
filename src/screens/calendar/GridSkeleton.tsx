import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Skeleton} from '../../components/Skeleton';
import {Row, Stack} from '../../components/Stack';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';

export function GridSkeleton() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="xl"
      style={styles.skeleton}>
      {[60, 90, 60, 60].map((height, index) => (
        <Row key={index} gap="md">
          <Skeleton width={32} />
          <Stack fill>
            <Skeleton height={height} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({skeleton: {paddingHorizontal: spacing.lg}});
