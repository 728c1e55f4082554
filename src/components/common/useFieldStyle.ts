import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space, TOUCH } from '../../theme';

/** The filled, outlined pill of a text field or dropdown. */
export function useFieldStyle(
  edge: 'outline' | 'accent' | 'danger' = 'outline',
) {
  const { colors } = useTheme();
  return [
    styles.field,
    { backgroundColor: colors.card, borderColor: colors[edge] },
  ];
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: TOUCH / 2 + 1,
  },
});
