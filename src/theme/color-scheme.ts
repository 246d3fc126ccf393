import { createContext, useContext } from 'react';

import { palettes, type ColorScheme, type Palette } from './tokens';

/** Holds the color scheme that `ThemeProvider` resolved. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the color scheme in effect: the member's preference, or else the system's. */
export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the color values in effect, for props that take no class name. */
export function useThemeColors(): Palette {
  return palettes[useThemeScheme()];
}
