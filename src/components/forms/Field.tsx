import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

export const FIELD_PADDING = 14;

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
        {icon && <FieldIcon name={icon} />}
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

/** Centred on the first line of text, at any text size. */
function FieldIcon({name}: {name: IconName}) {
  const styles = useStyles(createStyles);
  const {lineHeight} = useTheme().typography.body;
  const height = lineHeight * Math.max(useWindowDimensions().fontScale, 1);
  return (
    <View style={[styles.icon, {height}]}>
      <Icon name={name} size={20} color="primary" />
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
      marginTop: FIELD_PADDING,
      justifyContent: 'center',
      paddingLeft: FIELD_PADDING,
      marginRight: -4,
    },
  });
