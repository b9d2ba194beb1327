import {t} from 'i18next';
import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {getErrorMessage, isUnreachableError} from '../api/errors';
import {useStyles} from '../context/ThemeContext';
import type {Theme, Tone} from '../theme';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Stack} from './Stack';
import {Text} from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Its children are the buttons for the next step. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps) {
  const styles = useStyles(createStyles);
  return (
    <Stack gap="lg" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={96} />
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="label" color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}) {
  const isUnreachable = isUnreachableError(error);
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isUnreachable ? 'warning' : 'error'}
      title={t(
        isUnreachable ? 'common.needsConnection' : 'common.errors.loadFailed',
      )}
      message={getErrorMessage(error)}>
      <Button
        variant="secondary"
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      paddingVertical: 40,
      paddingHorizontal: spacing.lg,
    },
    text: {alignSelf: 'stretch'},
    actions: {minWidth: 200, maxWidth: '100%'},
  });
