import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {TONES, type ColorName, type Tone} from '../theme';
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
}: {
  name: string;
  size?: number;
}) {
  return (
    <Circle size={size} color="primaryContainer">
      <Text
        variant={size > DEFAULT_SIZE ? 'title' : 'label'}
        weight="semibold"
        color="onPrimaryContainer"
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
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[color],
        },
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center'},
});
