import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { getSellerShades, type SellerShades } from './sellerPalette';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === 'dark' ? darkColors : lightColors;
}

export function useSellerShades(color: string): SellerShades {
  return getSellerShades(color, useContext(ColorSchemeContext));
}

/** Builds both themes' style sheets once and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
