import {StyleSheet} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import {TONES, type Theme, type Tone} from '../theme';
import {createTokenStyles} from '../theme/tokenStyles';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

export interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({label, tone = 'primary', icon}: StatusChipProps) {
  const tokenStyles = useStyles(createTokenStyles);
  const styles = useStyles(createStyles);
  const {foreground, background} = TONES[tone];
  return (
    <Row gap="xs" style={[styles.chip, tokenStyles.background[background]]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const createStyles = ({spacing, radii}: Theme) =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      paddingVertical: spacing.xs,
      paddingHorizontal: 10,
      borderRadius: radii.full,
    },
    label: {flexShrink: 1},
  });
