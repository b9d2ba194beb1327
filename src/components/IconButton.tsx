import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import type {ColorName, Theme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useAction} from './useAction';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: ColorName;
  backgroundColor?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  backgroundColor,
  disabled,
  style,
}: IconButtonProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {runAction, isRunning} = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={runAction}
      style={[
        styles.button,
        backgroundColor && {backgroundColor: colors[backgroundColor]},
        disabled && styles.disabled,
        style,
      ]}>
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

/** The round button that floats over a list. Pass it to `Screen` as `floatingButton`. */
export function FloatingButton(
  props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>,
) {
  const styles = useStyles(createStyles);
  return (
    <IconButton
      {...props}
      color="onPrimary"
      backgroundColor="primary"
      style={styles.floating}
    />
  );
}

const createStyles = ({colors, radii, sizes}: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
    disabled: {opacity: 0.4},
    floating: {width: 56, height: 56, boxShadow: `0 6px 14px ${colors.shadow}`},
  });
