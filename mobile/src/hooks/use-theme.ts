import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type ThemeColors, type Theme } from '../constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per colour scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme.colors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
