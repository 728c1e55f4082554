import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from '../../hooks/useTheme';
import { fonts } from '../../theme';

export function paperTheme({ colors, dark }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  // Menus and dialogs. A shadow sets them off in the light, but not on black.
  const raised = dark ? colors.strip : colors.page;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: { ...base.colors.elevation, level2: raised, level3: raised },
    },
  };
}

const face = (fontFamily: string) => ({
  fontFamily,
  fontWeight: 'normal' as const,
});

export const navigationTheme = ({ colors, dark }: Theme): NavigationTheme => ({
  dark,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
    notification: colors.dangerFill,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.medium),
    bold: face(fonts.semibold),
    heavy: face(fonts.bold),
  },
});
