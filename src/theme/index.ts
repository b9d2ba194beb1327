import {darkColors, lightColors} from './colors';

export {TONES, type ColorName, type Tone} from './colors';

const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const typography = {
  display: {
    fontSize: 52,
    lineHeight: 62,
    fontFamily: fonts.bold,
    letterSpacing: -1,
  },
  headline: {
    fontSize: 28,
    lineHeight: 34,
    fontFamily: fonts.bold,
    letterSpacing: -0.5,
  },
  title: {fontSize: 18, lineHeight: 24, fontFamily: fonts.semibold},
  body: {fontSize: 16, lineHeight: 22, fontFamily: fonts.regular},
  label: {fontSize: 14, lineHeight: 20, fontFamily: fonts.regular},
  caption: {fontSize: 12, lineHeight: 16, fontFamily: fonts.regular},
};

const metrics = {
  fonts,
  typography,
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24},
  radii: {control: 12, card: 16, header: 28, full: 999},
  sizes: {control: 52, touchTarget: 44},
};

export const lightTheme = {...metrics, isDark: false, colors: lightColors};
export const darkTheme = {...metrics, isDark: true, colors: darkColors};

export type Theme = typeof lightTheme;
export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fonts;
