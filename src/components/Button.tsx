import {t} from 'i18next';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useIsConfirming} from '../context/ConfirmingContext';
import {useIsOffline} from '../context/OfflineContext';
import {useStyles, useTheme} from '../context/ThemeContext';
import type {ColorName, Theme} from '../theme';
import {Icon, type IconName} from './Icon';
import {MAX_PINNED_TEXT_SCALE, Text} from './Text';
import {Touchable} from './Touchable';
import {useAction} from './useAction';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  danger: 'error',
  onHeader: 'onHeader',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows the spinner for work that something other than a press started. */
  isBusy?: boolean;
  /** Offline, the button is disabled and reads "Needs connection". */
  needsConnection?: boolean;
  /** Takes an equal share of a row. */
  fill?: boolean;
  /** For a button outside the scroll view, whose text must not grow without limit. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  needsConnection,
  fill,
  isPinned = fill,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const action = useAction(onPress);
  const isRunning = action.isRunning || !!isBusy;
  const showsSpinner = !useIsConfirming() && isRunning;
  const lacksConnection = useIsOffline() && !!needsConnection && !isRunning;
  const isDisabled = disabled || lacksConnection;
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  // Half a row is too narrow for "Needs connection" beside an icon.
  const offlineIcon = fill ? undefined : 'cloud-off-outline';
  const iconName = lacksConnection ? offlineIcon : icon;

  return (
    <Touchable
      aria-label={
        lacksConnection
          ? t('common.actionNeedsConnection', {action: label})
          : label
      }
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={isRunning ? undefined : action.runAction}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        fill && styles.fill,
        style,
      ]}>
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!showsSpinner && iconName && (
        <Icon name={iconName} size={20} color={color} />
      )}
      <Text
        variant={variant === 'text' ? 'label' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={isPinned ? MAX_PINNED_TEXT_SCALE : undefined}
        style={styles.label}>
        {lacksConnection ? t('common.needsConnection') : label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({colors, spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.control,
    },
    primary: {backgroundColor: colors.primary},
    secondary: {borderWidth: 1, borderColor: colors.primary},
    danger: {borderWidth: 1, borderColor: colors.error},
    text: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs, gap: 6},
    onHeader: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.xl,
      borderRadius: radii.full,
      backgroundColor: colors.headerControl,
    },
    disabled: {borderWidth: 0, backgroundColor: colors.neutralContainer},
    fill: {flex: 1},
    label: {flexShrink: 1},
  });
