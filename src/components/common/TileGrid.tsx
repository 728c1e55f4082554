import { Children, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { space } from '../../theme';

/** What a card leaves for its tiles on the narrowest phone. */
const NARROWEST_ROW = 244;

interface Props {
  /** The most tiles in a row. Large text makes it fewer. */
  columns?: number;
  children: ReactNode;
}

const TileGrid = ({ columns = 2, children }: Props) => {
  const { fontScale } = useWindowDimensions();
  const size: ViewStyle = {
    // Just too wide for one more column; the cells then grow to fill the row.
    flexBasis: `${100 / (columns + 1) + 1}%`,
    minWidth: NARROWEST_ROW * Math.min(1, fontScale / columns),
  };
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, size]}>{child}</View>,
      )}
    </View>
  );
};

export default TileGrid;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1 },
});
