import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import {darkTheme, lightTheme, type Theme} from '../theme';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({children}: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={createPaperTheme(theme)}>
        {children}
      </PaperThemeProvider>
    </ThemeContext>
  );
}

function createPaperTheme({colors, isDark}: Theme) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const paperColors = {
    ...baseTheme.colors,
    primary: colors.primary,
    surfaceVariant: colors.primaryContainer,
  };
  return {...baseTheme, colors: paperColors};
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
