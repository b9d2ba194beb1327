import {t} from 'i18next';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import {TONES, type Theme, type Tone} from '../theme';
import {createTokenStyles} from '../theme/tokenStyles';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle',
};

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Makes the banner a button. */
  onPress?(): void;
  onDismiss?(): void;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  onDismiss,
  children,
}: BannerProps) {
  const tokenStyles = useStyles(createTokenStyles);
  const styles = useStyles(createStyles);
  const {foreground, background} = TONES[tone];
  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <Stack fill gap="none">
        {!!title && (
          <Text variant="label" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="label" color={foreground}>
            {message}
          </Text>
        )}
        {children}
      </Stack>
      {onPress && !onDismiss && (
        <Icon name="chevron-right" size={20} color={foreground} />
      )}
    </>
  );
  return (
    <View style={[styles.banner, tokenStyles.background[background]]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.content}>
          {content}
        </View>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={foreground}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const createStyles = ({spacing, radii}: Theme) =>
  StyleSheet.create({
    banner: {flexDirection: 'row', borderRadius: radii.control},
    content: {flex: 1, flexDirection: 'row', gap: 10, padding: spacing.md},
  });
