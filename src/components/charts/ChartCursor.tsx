import { StyleSheet, View } from 'react-native';
import type { Point } from '../../analysis/geometry/plane';
import { useTheme } from '../../hooks/useTheme';
import { radius, type Hue } from '../../theme';
import { MARGIN } from './layout';

interface Props {
  x: number;
  points: (Point & { hue: Hue })[];
}

const RING = 10;

const ChartCursor = ({ x, points }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={styles.plot}>
      <View style={[styles.line, { left: x, backgroundColor: colors.muted }]} />
      {points.map((point, index) => (
        <View
          key={index}
          style={[
            styles.ring,
            { left: point.x, top: point.y },
            { borderColor: colors[point.hue], backgroundColor: colors.onFill },
          ]}
        />
      ))}
    </View>
  );
};

export default ChartCursor;

const styles = StyleSheet.create({
  plot: { position: 'absolute', ...MARGIN, pointerEvents: 'none' },
  line: { width: 1, height: '100%' },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
