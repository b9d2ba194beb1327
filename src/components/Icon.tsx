import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ComponentProps} from 'react';
import {useTheme} from '../context/ThemeContext';
import type {ColorName} from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function MemoizedIcon({
  name,
  size = 22,
  color = 'textSecondary',
}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
