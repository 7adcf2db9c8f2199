import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitFor } from './fit';
import { DARK, LIGHT, TONES } from './palettes';

const themes = new Map();

// The same palette and fit always give the same object. Resizing a window therefore redraws nothing
// until it changes the fit.
function themeFor(palette, fit) {
  const key = JSON.stringify([palette.isDark, fit]);
  if (!themes.has(key)) themes.set(key, { ...palette, fit });
  return themes.get(key);
}

const ThemeContext = createContext(themeFor(LIGHT, fitFor({ width: 390, height: 800 })));

export function ThemeProvider({ children }) {
  const { top, bottom } = useSafeAreaInsets();
  const fit = fitFor(useWindowDimensions(), top + bottom);
  const theme = themeFor(useColorScheme() === 'dark' ? DARK : LIGHT, fit);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** The palette's colours, and under `fit` what the window has room for. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}

/** One style for each tone, named after it. */
export function stylesByTone(theme, describe) {
  return Object.fromEntries(TONES.map((name) => [name, describe(theme[name])]));
}
