import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import type { Tick } from '../../analysis/geometry/axes';
import type { Size } from '../../analysis/geometry/plane';
import { useTheme } from '../../hooks/useTheme';
import { fonts, typeScale } from '../../theme';
import { MARGIN } from './layout';

interface Props extends Size {
  xTicks: Tick[];
  yTicks: Tick[];
  /** SVG in the plot's own pixels, drawn over the rules. */
  backdrop?: ReactNode;
  /** The library's chart, with its own axes off. */
  children: ReactNode;
}

const { fontSize } = typeScale.tiny;

/**
 * Rules and labels round a plot. The library can only label its data points,
 * and ours lie at uneven times.
 */
const ChartFrame = ({
  width,
  height,
  xTicks,
  yTicks,
  backdrop,
  children,
}: Props) => {
  const { colors } = useTheme();
  const type = { fill: colors.muted, fontFamily: fonts.regular, fontSize };
  const rightmost = ({ length }: string) =>
    width + MARGIN.right - length * fontSize * 0.33;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Svg width="100%" height="100%">
        <G transform={`translate(${MARGIN.left} ${MARGIN.top})`}>
          {yTicks.map(({ at, label }) => (
            <G key={at} transform={`translate(0 ${at})`}>
              <Line x2={width} stroke={colors.track} strokeDasharray="2 4" />
              <SvgText {...type} x={-8} y={4} textAnchor="end">
                {label}
              </SvgText>
            </G>
          ))}
          {xTicks.map(({ at, label }) => (
            <SvgText
              {...type}
              key={at}
              x={Math.min(at, rightmost(label))}
              y={height + MARGIN.bottom - 4}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          ))}
          {backdrop}
        </G>
      </Svg>
      <View style={styles.library}>{children}</View>
    </View>
  );
};

export default ChartFrame;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  library: {
    position: 'absolute',
    top: MARGIN.top,
    left: 0,
    right: 0,
  },
});
