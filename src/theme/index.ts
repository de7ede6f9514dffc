import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette } from './colors';
import { fonts, radii, sizes, spacing, typography } from './metrics';

export type { Tone } from './colors';
export { fonts, radii, sizes, spacing, typography };

const metrics = { fonts, radii, sizes, spacing, typography };

export const lightTheme = { dark: false, ...lightPalette, ...metrics };
export const darkTheme = { dark: true, ...darkPalette, ...metrics };

export type Theme = typeof lightTheme;

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook whose styles are built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const built = new Map<Theme, T>();

  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
