import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {ColorName, FontWeight, TextVariant} from '../theme';
import {createTokenStyles} from '../theme/tokenStyles';

const MAX_HEADLINE_SCALE = 1.4;
/** For text outside the scroll view, which must leave room for a field and the keyboard. */
export const MAX_PINNED_TEXT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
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
  const tokenStyles = useStyles(createTokenStyles);
  const isHeadline = variant === 'display' || variant === 'headline';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? MAX_HEADLINE_SCALE : undefined}
      {...props}
      style={[
        tokenStyles.variant[variant],
        tokenStyles.color[color],
        weight && tokenStyles.weight[weight],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  tabular: {fontVariant: ['tabular-nums']},
});
