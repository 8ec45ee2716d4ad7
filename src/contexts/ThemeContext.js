import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GRADIENT_THEMES, THEMES } from '../constants/themes';

const ThemeContext = createContext(THEMES.light);

/** Follows the system's light or dark setting. */
export function ThemeProvider({ onGradient = false, children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={(onGradient ? GRADIENT_THEMES : THEMES)[scheme]}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that gives the style sheet for the current theme, built once a theme. */
export function createThemedStyles(describe) {
  const sheets = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.name] ??= StyleSheet.create(describe(theme)));
  };
}
