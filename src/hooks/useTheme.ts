import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { themes, type Theme, type ThemeColors } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet per theme, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(createStyles(themes.dark.colors)),
    daylight: StyleSheet.create(createStyles(themes.daylight.colors)),
  };
  return function useStyles() {
    return sheets[useTheme().name];
  };
}
