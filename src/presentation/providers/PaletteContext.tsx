import { createContext, useContext, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../constants/colors';
import { useRuntime } from './RuntimeContext';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({ children }: PropsWithChildren) {
  const theme = useStore(useRuntime().preferences, preferences => preferences.theme);
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useIsDark(): boolean {
  return usePalette() === DARK_PALETTE;
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
