export const lightColors = {
  header: '#007B8E',
  onHeader: '#FFFFFF',
  /** Tracks and outlines on the header. Never behind text. */
  headerTrack: '#FFFFFF38',
  /** Controls on the header. Darker than the header, so that white text keeps its contrast. */
  headerControl: '#00000029',
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  /** For graphics, never text. */
  accent: '#119FB3',
  primaryContainer: '#E3F3F5',
  onPrimaryContainer: '#006575',
  background: '#F5F7FA',
  card: '#FFFFFF',
  input: '#F8FAFC',
  text: '#14252B',
  textSecondary: '#5A6B72',
  border: '#E2E8F0',
  success: '#176B42',
  successContainer: '#E3F4EA',
  warning: '#845400',
  warningContainer: '#FFF2D6',
  error: '#B3261E',
  errorContainer: '#FDECEA',
  neutralContainer: '#ECEFF2',
  /** Lighter than `neutralContainer`, on which it sits, in both themes. */
  selectedSegment: '#FFFFFF',
  figure: '#CFD9DF',
  shadow: '#14252B14',
  scrim: '#000000',
  qrForeground: '#14252B',
  qrBackground: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  header: '#0B4650',
  headerControl: '#FFFFFF24',
  primary: '#66D9E8',
  onPrimary: '#00262C',
  primaryContainer: '#173A41',
  onPrimaryContainer: '#8FE4EF',
  background: '#12181C',
  card: '#1D252B',
  input: '#161D22',
  text: '#F1F5F7',
  textSecondary: '#A3B1B8',
  border: '#303B43',
  success: '#7FD9A6',
  successContainer: '#173526',
  warning: '#FFCB70',
  warningContainer: '#3B2E12',
  error: '#FF9B94',
  errorContainer: '#43201E',
  neutralContainer: '#29333A',
  selectedSegment: '#414F59',
  figure: '#414F59',
  shadow: '#00000040',
};

export const TONES = {
  primary: {foreground: 'onPrimaryContainer', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  neutral: {foreground: 'textSecondary', background: 'neutralContainer'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof TONES;
