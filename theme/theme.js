import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, TONES } from './palettes';

const PaletteContext = createContext(LIGHT);

export function ThemeProvider({ children }) {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function useTheme() {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the style sheet for the current palette, built once. */
export function themedStyles(describe) {
  const sheets = new Map();
  const sheetFor = (palette) => {
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

/** One style for each tone, named after it. */
export function stylesByTone(palette, describe) {
  return Object.fromEntries(TONES.map((name) => [name, describe(palette[name])]));
}
