import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import {TONES, type ColorName, type Theme, type Tone} from '../theme';
import {createTokenStyles} from '../theme/tokenStyles';
import {getInitials} from '../utils/names';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const DEFAULT_SIZE = 44;

export function IconCircle({
  icon,
  tone = 'primary',
  size = DEFAULT_SIZE,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <Circle size={size} color={TONES[tone].background}>
      <Icon name={icon} size={size / 2} color={TONES[tone].foreground} />
    </Circle>
  );
}

export function Avatar({
  name,
  size = DEFAULT_SIZE,
  isOnHeader,
}: {
  name: string;
  size?: number;
  isOnHeader?: boolean;
}) {
  return (
    <Circle size={size} color={isOnHeader ? 'onHeader' : 'primaryContainer'}>
      <Text
        variant={size > DEFAULT_SIZE ? 'title' : 'label'}
        weight="semibold"
        color={isOnHeader ? 'header' : 'onPrimaryContainer'}
        maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

export function Circle({
  size,
  color,
  children,
}: PropsWithChildren<{size: number; color: ColorName}>) {
  const styles = useStyles(createStyles);
  const tokenStyles = useStyles(createTokenStyles);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        tokenStyles.background[color],
        {width: size, height: size},
      ]}>
      {children}
    </View>
  );
}

const createStyles = ({radii}: Theme) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
  });
