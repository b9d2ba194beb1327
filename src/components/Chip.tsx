import {StyleSheet} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a checkbox or, with `role`, a radio button. */
  isSelected?: boolean;
  role?: 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A pressable pill. Its touch target includes its vertical margin, so rows need no gap. */
export function Chip({
  label,
  onPress,
  isSelected,
  role,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'onPrimaryContainer';
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}>
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          weight="semibold"
          color={color}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const createStyles = ({colors, spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    chip: {
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
      paddingVertical: 7,
      paddingHorizontal: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.primaryContainer,
    },
    selected: {backgroundColor: colors.primary},
    label: {flexShrink: 1},
  });
