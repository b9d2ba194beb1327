import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  /** The label is still read by screen readers. */
  hidesLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
}

/** The label, frame and message around any input. */
export function Field({
  label,
  hidesLabel,
  icon,
  hint,
  error,
  isFocused,
  children,
}: PropsWithChildren<FieldProps & {isFocused?: boolean}>) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      {!hidesLabel && (
        <Text aria-hidden variant="label" weight="semibold">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="primary" />
          </View>
        )}
        {children}
      </View>
      {!!error && (
        <Text role="alert" variant="label" color="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({colors, radii, sizes}: Theme) =>
  StyleSheet.create({
    field: {gap: 6},
    frame: {
      minHeight: sizes.control,
      flexDirection: 'row',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.input,
    },
    focused: {borderColor: colors.primary},
    invalid: {borderColor: colors.error},
    icon: {
      height: sizes.control - 2,
      justifyContent: 'center',
      paddingLeft: 14,
      marginRight: -4,
    },
  });
