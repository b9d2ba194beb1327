import {t} from 'i18next';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useIsConfirming} from '../context/ConfirmingContext';
import {useIsOffline} from '../context/OfflineContext';
import {useStyles, useTheme} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';
import {useAction} from './useAction';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked'
> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?(): unknown;
  isDestructive?: boolean;
  disabled?: boolean;
  needsConnection?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
  disabled,
  needsConnection,
  ...accessibilityProps
}: ListRowProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {runAction, isRunning} = useAction(() => onPress?.());
  const showsSpinner = !useIsConfirming() && isRunning;
  const lacksConnection = useIsOffline() && !!needsConnection;
  const isDisabled = disabled || lacksConnection;
  const enabledTone = isDestructive ? 'error' : 'primary';
  const enabledColor = isDestructive ? 'error' : 'text';
  const detail = lacksConnection ? t('common.needsConnection') : subtitle;
  const accessory =
    trailing === undefined && onPress ? (
      <Icon name="chevron-right" />
    ) : (
      trailing
    );

  const content = (
    <>
      {leading ??
        (icon && (
          <IconCircle icon={icon} tone={isDisabled ? 'neutral' : enabledTone} />
        ))}
      <Stack fill gap="none">
        <Text
          weight="semibold"
          color={isDisabled ? 'textSecondary' : enabledColor}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        )}
      </Stack>
      {showsSpinner ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        accessory
      )}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={runAction}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

type ControlRowProps = Omit<ListRowProps, 'trailing' | 'onPress'>;

export function SwitchRow({
  value,
  onChange,
  ...props
}: ControlRowProps & {value: boolean; onChange(value: boolean): unknown}) {
  const styles = useStyles(createStyles);
  // The whole row is the control; the switch only shows its state.
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} disabled={props.disabled} />
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
    />
  );
}

export function RadioRow({
  isSelected,
  onSelect,
  ...props
}: ControlRowProps & {isSelected: boolean; onSelect(): unknown}) {
  const indicator = (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      size={24}
      color={isSelected ? 'primary' : 'textSecondary'}
    />
  );
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={indicator}
    />
  );
}

/** A read-only label above its value. It renders nothing without a value. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value?: string | null;
}) {
  if (!value) {
    return null;
  }
  return (
    <Stack gap="none">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}

const createStyles = ({spacing, sizes}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    indicator: {pointerEvents: 'none'},
  });
