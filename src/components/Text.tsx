import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import type {ColorName, FontWeight, TextVariant} from '../theme';

const MAX_HEADLINE_SCALE = 1.4;
/** For text outside the scroll view, which must leave room for a field and the keyboard. */
export const MAX_PINNED_TEXT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Equal-width digits, for times and money. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  ...props
}: TextProps) {
  const {typography, colors, fonts} = useTheme();
  const isHeadline = variant === 'display' || variant === 'headline';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? MAX_HEADLINE_SCALE : undefined}
      {...props}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fonts[weight]},
        tabular && {fontVariant: ['tabular-nums']},
        style,
      ]}
    />
  );
}
