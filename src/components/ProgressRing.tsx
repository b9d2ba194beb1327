import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';
import type {ColorName} from '../theme';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1; a larger value draws a full ring. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
  trackColor: ColorName;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: ProgressRingProps) {
  const {colors} = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {cx: center, cy: center, r: radius, strokeWidth, fill: 'none'};
  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={`${circumference * Math.min(progress, 1)} ${circumference}`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
