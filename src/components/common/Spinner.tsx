import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorRole } from '../../theme';

/** Decoration only: the control that holds it says that it is busy. */
const Spinner = ({ color = 'accent' }: { color?: ColorRole }) => {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
};

export default Spinner;
