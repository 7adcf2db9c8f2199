import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitFor } from './fit';
import { DARK, LIGHT, TONES } from './palettes';

const themes = new Map();
let latestTheme;

// The same palette and fit always give the same object. Resizing a window therefore redraws nothing
// until it changes the fit.
function themeFor(palette, fit) {
  const key = JSON.stringify([palette.isDark, fit]);
  if (!themes.has(key)) themes.set(key, { ...palette, fit });
  latestTheme = themes.get(key);
  return latestTheme;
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

/**
 * Returns a hook that gives the style sheet for the current theme. Like a plain sheet, the first is
 * built as its file loads, so opening a screen does not wait for it.
 */
export function themedStyles(describe) {
  const sheets = new Map();
  function sheetFor(theme) {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  }
  sheetFor(latestTheme);
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

/** One style for each tone, named after it. */
export function stylesByTone(theme, describe) {
  return Object.fromEntries(TONES.map((name) => [name, describe(theme[name])]));
}
