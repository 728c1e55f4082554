import { G, Path, Rect } from 'react-native-svg';
import type { Plot } from '../../analysis/geometry/chart';
import { useTheme } from '../../hooks/useTheme';

/** Gaps, areas and bands, as SVG. The library's own areas would fill across a gap. */
const PlotFills = ({ plot }: { plot: Plot }) => {
  const { colors } = useTheme();
  return (
    <G fillOpacity={0.22}>
      {plot.gaps.map(({ from, to }) => (
        <Rect
          key={from}
          x={from}
          width={to - from}
          height={plot.height}
          fill={colors.outline}
        />
      ))}
      {plot.series
        .flatMap(({ fills }) => fills)
        .map(({ hue, path }, index) => (
          <Path key={index} d={path} fill={colors[hue]} />
        ))}
    </G>
  );
};

export default PlotFills;
