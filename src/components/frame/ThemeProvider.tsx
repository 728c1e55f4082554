import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeContext, themes } from '../../hooks/useTheme';
import type { Appearance } from '../../types/settings';

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

const ThemeProvider = ({ appearance, children }: Props) => {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? system : appearance];
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <View style={[styles.page, { backgroundColor: theme.colors.page }]}>
        {children}
      </View>
    </ThemeContext>
  );
};

export default ThemeProvider;

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
});
