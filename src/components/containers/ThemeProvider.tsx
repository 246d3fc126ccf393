import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme, View } from 'react-native';

import { useAppearanceStore } from '@/stores/appearance.store';
import { ColorSchemeContext, palettes } from '@/theme';
import { fontAssets } from '@/theme/fonts';
import '@/theme/interop';
import { createColorVariables } from '@/theme/tailwind-theme';

const variableStyles = {
  light: vars(createColorVariables('light')),
  dark: vars(createColorVariables('dark')),
};

/** Loads the fonts and applies the color scheme to classes, hooks, the status bar and the root view. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  // Makes system views, such as pickers and the share sheet, follow the preference too.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 overflow-hidden bg-background" style={variableStyles[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
