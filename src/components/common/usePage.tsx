import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { RefreshControl, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useTheme } from '../../hooks/useTheme';
import { COLUMN_WIDTH, space } from '../../theme';

/** The centred column that content keeps to, clear of a notch at either side. */
export function useColumn(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH + left + right,
    paddingLeft: space.md + left,
    paddingRight: space.md + right,
  };
}

/** What a scrolling page and a list page share. */
export function usePage(onRefresh?: () => unknown) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refresh = useAction(() => onRefresh?.());
  return {
    column: { ...useColumn(), paddingVertical: space.md },
    foot: { paddingBottom: space.lg + (aboveTabBar ? 0 : bottom) },
    scrolling: {
      tabIndex: 0,
      keyboardShouldPersistTaps: 'handled',
      refreshControl: onRefresh && (
        <RefreshControl
          refreshing={refresh.busy}
          onRefresh={refresh.run}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      ),
    } as const,
  };
}
