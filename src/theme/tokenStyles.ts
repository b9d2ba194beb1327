/** One shared style for each token, so that a component which takes a token builds no object. */
import {StyleSheet, type TextStyle} from 'react-native';
import type {Theme} from '.';

function createStylePerToken<Name extends string, Value>(
  tokens: Record<Name, Value>,
  property: keyof TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries(tokens).map(([name, value]) => [
    name,
    {[property]: value},
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}

export const createTokenStyles = ({
  colors,
  fonts,
  spacing,
  typography,
}: Theme) => ({
  background: createStylePerToken(colors, 'backgroundColor'),
  color: createStylePerToken(colors, 'color'),
  gap: createStylePerToken(spacing, 'gap'),
  variant: StyleSheet.create(typography),
  weight: createStylePerToken(fonts, 'fontFamily'),
});
