import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {
  useTheme as usePaperTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import {darkTheme, lightTheme, type Theme} from '../theme';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({children}: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMatchingPaperTheme(theme);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

function useMatchingPaperTheme({colors, isDark}: Theme) {
  const baseTheme = usePaperTheme();
  const paperColors = {
    ...baseTheme.colors,
    primary: colors.primary,
    surfaceVariant: colors.primaryContainer,
  };
  return {...baseTheme, dark: isDark, colors: paperColors};
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const stylesByTheme = new Map([
  [lightTheme, new Map<unknown, unknown>()],
  [darkTheme, new Map<unknown, unknown>()],
]);

/** Calls `createStyles` once per theme, however many components use it. */
export function useStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  const stylesByFactory = stylesByTheme.get(theme)!;
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(theme));
  }
  return stylesByFactory.get(createStyles) as Styles;
}
