import { createContext, useContext } from 'react';
import { dark, light } from '../theme';

export const themes = {
  light: { colors: light, dark: false },
  dark: { colors: dark, dark: true },
};

export type Theme = typeof themes.light;

export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);
