import type { ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, space, type Palette } from '../../theme';

const outline = (colors: Palette): ViewStyle => ({
  borderWidth: 1,
  borderRadius: radius.card,
  borderColor: colors.border,
});

const card = (colors: Palette): ViewStyle => ({
  ...outline(colors),
  padding: space.md,
  gap: space.md,
});

const SURFACES = {
  /** Holds a strip, which reaches its edges. */
  section: colors => ({ ...outline(colors), overflow: 'hidden' }),
  card,
  filledCard: colors => ({ ...card(colors), backgroundColor: colors.card }),
  tile: colors => ({
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  }),
  smallTile: colors => ({
    flexGrow: 1,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.small,
    borderColor: colors.tileBorder,
  }),
} satisfies Record<string, (colors: Palette) => ViewStyle>;

/** The shapes that every card and tile is cut from. */
export const useSurface = (name: keyof typeof SURFACES): ViewStyle =>
  SURFACES[name](useTheme().colors);
